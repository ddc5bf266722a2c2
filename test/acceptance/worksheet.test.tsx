import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { signWorksheet } from '../../src/actions/signWorksheet';
import { addWorksheetTask } from '../support/addWorksheetTask';
import { createTestContext } from '../support/createTestContext';
import { launchApp, renderApp } from '../support/renderApp';
import { setTimeZone } from '../support/setTimeZone';
import { enterText, openTask, openTool, pressButton } from '../support/userActions';

const SERIAL = { name: 'x_serial', label: 'Serial number', type: 'char' };
const PRESSURE = { name: 'x_pressure', label: 'Pressure', type: 'float' };
const PLATE = { name: 'x_plate', label: 'Rating plate', type: 'binary', widget: 'image' };

/** Opens a task whose template has `fields`. */
async function renderTask(fields, options = {}) {
  const testContext = await createTestContext(options);
  for (const name of options.productNames ?? []) testContext.office.createProduct({ name });
  const worksheet = await addWorksheetTask(testContext, fields);
  const app = await launchApp(testContext);
  await openTask('Boiler service');
  const waitForValues = (values) =>
    waitFor(async () => expect((await worksheet.getState()).values).toMatchObject(values));
  return { ...app, ...worksheet, waitForValues };
}

async function renderWorksheet(fields, options = {}) {
  const app = await renderTask(fields, options);
  await openTool(app.context.translate('worksheet:title'));
  await screen.findByRole('button', { name: app.context.translate('worksheet:sign') });
  return app;
}

test('acceptance 5: Mark done is blocked by an empty required field, which is highlighted', async () => {
  const { office, recordId, runSync } = await renderTask([SERIAL, { ...PRESSURE, isRequired: true }]);

  await pressButton('Mark done');

  expect(await screen.findByHintText('This answer is required.')).toHaveAccessibleName('Pressure');
  await runSync();
  expect(office.getTask(recordId).status).toBe('open');
});

test('acceptance 6: a field that the office adds appears after a sync', async () => {
  const { office, runSync, templateId } = await renderTask([SERIAL]);

  office.addTemplateField(templateId, PRESSURE);
  await runSync();
  await openTool('Job sheet');

  expect(await screen.findByLabelText('Pressure')).toBeOnTheScreen();
});

test('Sign highlights a missing answer', async () => {
  await renderWorksheet([{ ...PRESSURE, isRequired: true }]);

  await pressButton('Sign');

  expect(await screen.findByText('This answer is required.')).toBeOnTheScreen();
});

describe('typed numbers', () => {
  test('I5: the keypad has a minus', async () => {
    await renderWorksheet([PRESSURE]);

    expect(['numeric', 'numbers-and-punctuation']).toContain(screen.getByLabelText('Pressure').props.keyboardType);
  });

  test('I5: an invalid number shows an error and keeps its text', async () => {
    await renderWorksheet([PRESSURE], { locale: 'de-DE' });

    await enterText('Pressure', '123,.,123');
    await fireEvent(screen.getByLabelText('Pressure'), 'blur');

    expect(await screen.findByHintText('Geben Sie eine Zahl ein, z. B. 2,5.')).toHaveDisplayValue('123,.,123');
  });

  test('an ambiguous number names both readings', async () => {
    await renderWorksheet([PRESSURE]);

    await enterText('Pressure', '1,250');

    expect(await screen.findByText('Is this 1250 or 1.250? Enter one of the two.')).toBeOnTheScreen();
  });

  test('going back from an invalid number asks first', async () => {
    await renderWorksheet([PRESSURE]);
    await enterText('Pressure', '1..5');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('D5: text is restored after a restart, although its field never lost the focus', async () => {
    const { restartApp, waitForValues } = await renderWorksheet([SERIAL]);
    await enterText('Serial number', 'A-1');
    await waitForValues({ x_serial: 'A-1' });

    await restartApp();
    await openTask('Boiler service');
    await openTool('Job sheet');

    expect(await screen.findByLabelText('Serial number')).toHaveDisplayValue('A-1');
  });

  test('D7: an answer that could not be saved says so and is saved by a retry', async () => {
    const { context, waitForValues } = await renderWorksheet([SERIAL]);
    await context.sqliteConnection.executeStatement('PRAGMA query_only = ON', []);
    await enterText('Serial number', 'A-1');
    await screen.findByText('Not saved yet.');

    await context.sqliteConnection.executeStatement('PRAGMA query_only = OFF', []);
    await pressButton('Try again');

    await waitForValues({ x_serial: 'A-1' });
  });

  test('a sync updates every field but the one that is being typed in', async () => {
    const { office, recordId, runSync, waitForValues } = await renderWorksheet([SERIAL, PRESSURE]);
    await enterText('Serial number', 'A-1');
    await waitForValues({ x_serial: 'A-1' });
    await runSync();

    office.setAnswers(recordId, { x_serial: 'B-2', x_pressure: 3 });
    await runSync();

    expect(await screen.findByDisplayValue('3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('A-1');
  });

  test('a signed worksheet has no input', async () => {
    const { context, taskId } = await renderWorksheet([SERIAL]);

    await act(() => signWorksheet(context, { taskId, signerName: 'Sample Signer', pngBytes: Uint8Array.of(1) }));

    await screen.findByText('Signed and locked');
    expect(screen.queryByLabelText('Serial number')).toBeNull();
  });
});

describe('inputs', () => {
  test('T2: a date whose midnight does not exist is stored unchanged', async () => {
    setTimeZone('America/Sao_Paulo');
    const { waitForValues } = await renderWorksheet([{ name: 'x_date', label: 'Installed', type: 'date' }]);

    await pressButton(/^Installed/);
    await enterText('YYYY-MM-DD', '2016-10-16');
    await pressButton('OK');

    await waitForValues({ x_date: '2016-10-16' });
  });

  test('offline, the choices of a related record follow a domain that depends on an answer', async () => {
    const attributes = { domain: "[('name', '!=', 'Pump'), ('name', '!=', x_serial)]" };
    const part = { name: 'x_part', label: 'Failed part', type: 'many2one', relation: 'product.product', attributes };
    const app = await renderWorksheet([{ ...SERIAL, defaultValue: 'Seal' }, part], {
      productNames: ['Pump', 'Seal', 'Valve'],
    });
    await app.setConnectionType('none');

    await pressButton(/^Failed part/);

    expect(await screen.findByRole('radio')).toHaveAccessibleName('Valve');
  });

  test('a photo becomes an image answer', async () => {
    const { waitForValues } = await renderWorksheet([PLATE]);

    await pressButton('Take photo: Rating plate');

    await waitForValues({ x_plate: { mimeType: 'image/jpeg' } });
  });

  test('a file past the size limit is refused', async () => {
    const { uiPlatform } = await renderWorksheet([{ name: 'x_log', label: 'Log', type: 'binary' }]);
    uiPlatform.filePicker.file = { fileName: 'log.zip', mimeType: 'application/zip', byteCount: 50_000_000 };

    await pressButton('Choose file: Log');

    expect(await screen.findByText(/^This file is larger than/)).toBeOnTheScreen();
  });

  test('a row is added to a table and filled in', async () => {
    const { getState } = await renderWorksheet([
      { name: 'x_readings', label: 'Readings', type: 'one2many', columns: [PRESSURE] },
    ]);

    await pressButton('Add row: Readings');
    await enterText('Pressure', '-18,5');

    await waitFor(async () => expect((await getState()).rows).toMatchObject([{ values: { x_pressure: -18.5 } }]));
  });
});

test('in a 300-field worksheet a keystroke renders only its field and the one that depends on it', async () => {
  const fields = range(300).map((index) => ({ name: `x_value_${index}`, label: `Value ${index}`, type: 'char' }));
  fields[200].attributes = { required: 'x_value_7' };
  await renderWorksheet(fields);
  // A render passes a new props object to the native input.
  const listInputProps = () => screen.getAllByLabelText(/^Value \d+$/).map((input) => input.props);
  const earlierProps = listInputProps();

  await enterText('Value 7', 'a');
  await screen.findByText('Required');

  const changedProps = listInputProps().filter((props, index) => props !== earlierProps[index]);
  expect(changedProps.map((props) => props['aria-label'])).toEqual(['Value 7', 'Value 200']);
});

test('the worksheet of a task that is marked done has no input', async () => {
  const { setConnectionType } = await renderTask([SERIAL]);
  await setConnectionType('none');
  await pressButton('Mark done');
  await pressButton('Mark done anyway');
  await screen.findByText('1/1');

  await openTask('Boiler service');
  await openTool('Job sheet');

  await screen.findByText(/^This job is done/);
  expect(screen.queryByLabelText('Serial number')).toBeNull();
});

describe('without a form', () => {
  test('a task without a template offers signing', async () => {
    const app = await launchApp(await createTestContext());
    await app.addTask({ name: 'Boiler service' });
    await openTask('Boiler service');
    await openTool('Job sheet');

    await pressButton('Sign');

    expect(await screen.findByText('Please check the work below before you sign.')).toBeOnTheScreen();
  });

  test('a template that cannot be parsed offers a note', async () => {
    const { office, addTask } = await renderApp();
    const arch = `<form>${'<div>'.repeat(500)}${'</div>'.repeat(500)}</form>`;
    await addTask({ name: 'Boiler service', templateId: office.createTemplate({ name: 'Nested', fields: [], arch }) });
    await openTask('Boiler service');

    await openTool('Job sheet');

    expect(await screen.findByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
  });
});
