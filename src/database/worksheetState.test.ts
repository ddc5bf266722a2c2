import { addWorksheetTask } from '../../test/support/addWorksheetTask';
import { createTestContext } from '../../test/support/createTestContext';
import { signWorksheet } from '../actions/signWorksheet';
import { DAY_MS } from '../domain/time';
import { listVisibleAnswers } from '../domain/worksheet/worksheetState';

const PRESSURE = { name: 'x_pressure', label: 'Pressure', type: 'float' };
const LEAK = { name: 'x_leak', label: 'Leak found', type: 'boolean' };
const LOCATION = { name: 'x_location', label: 'Location', type: 'char', isRequired: true };
const SIGNATURE = { name: 'x_signature', label: 'Customer signature', type: 'binary', widget: 'signature' };

async function createWorksheet(...fields) {
  const testContext = await createTestContext();
  const worksheet = await addWorksheetTask(testContext, fields);
  const { taskId, getState } = worksheet;
  return {
    ...testContext,
    ...worksheet,
    listMissingKeys: async () => (await getState()).missingFields.map(({ key }) => key),
    listAnswers: async () => (await getState()).items.filter(({ kind }) => kind === 'answer'),
    signAsCustomer: () =>
      signWorksheet(testContext.context, { taskId, signerName: 'Sample Signer', pngBytes: Uint8Array.of(1) }),
  };
}

describe('required fields', () => {
  test('I6: an untouched number is missing', async () => {
    const { listMissingKeys } = await createWorksheet({ ...PRESSURE, isRequired: true });

    expect(await listMissingKeys()).toEqual(['x_pressure']);
  });

  test('I6: a typed 0 is still an answer after a sync', async () => {
    const { listMissingKeys, runSync, saveValue } = await createWorksheet({ ...PRESSURE, isRequired: true });

    await saveValue('x_pressure', 0);
    await runSync();

    expect(await listMissingKeys()).toEqual([]);
  });

  test.each([
    ['hidden', { attributes: { invisible: 'not x_leak' } }],
    ['read-only', { attributes: { readonly: 'not x_leak' } }],
    ['a switch', { type: 'boolean' }],
  ])('a required field that is %s is not missing', async (_, overrides) => {
    const { listMissingKeys } = await createWorksheet(LEAK, { ...LOCATION, ...overrides });

    expect(await listMissingKeys()).toEqual([]);
  });

  test('a field is missing once an answer reveals it', async () => {
    const { listMissingKeys, saveValue } = await createWorksheet(LEAK, {
      ...LOCATION,
      attributes: { invisible: 'not x_leak' },
    });

    await saveValue('x_leak', true);

    expect(await listMissingKeys()).toEqual(['x_location']);
  });

  test('an expression that cannot be evaluated leaves its field visible and optional', async () => {
    const { listAnswers } = await createWorksheet({ ...LOCATION, attributes: { invisible: 'unknown_function()' } });

    expect(await listAnswers()).toMatchObject([{ isRequired: false, isReadonly: false }]);
  });
});

describe('a condition on the current date', () => {
  const SEASONAL_LOCATION = { ...LOCATION, attributes: { invisible: "today < '2027-01-15'" } };

  test('follows the clock', async () => {
    const { clock, listMissingKeys } = await createWorksheet(SEASONAL_LOCATION);
    expect(await listMissingKeys()).toEqual([]);

    clock.advanceTime(7 * DAY_MS);

    expect(await listMissingKeys()).toEqual(['x_location']);
  });

  test('keeps its result once the worksheet is signed', async () => {
    const { clock, listAnswers, signAsCustomer } = await createWorksheet(SEASONAL_LOCATION);
    await signAsCustomer();

    clock.advanceTime(7 * DAY_MS);

    expect(await listAnswers()).toEqual([]);
  });
});

describe('values', () => {
  test('a default counts as an answer', async () => {
    const { getState } = await createWorksheet({ ...LOCATION, defaultValue: 'Cellar' }, PRESSURE, LEAK);

    expect(await getState()).toMatchObject({
      values: { x_location: 'Cellar' },
      progress: { answeredCount: 1, totalCount: 2 },
    });
  });

  test('answers that are already in Odoo are pulled', async () => {
    const { getState, office, recordId, runSync } = await createWorksheet(LOCATION);

    office.setAnswers(recordId, { x_location: 'Loft' });
    await runSync();

    expect((await getState()).values.x_location).toBe('Loft');
  });

  test('a summary leaves out hidden and empty answers', async () => {
    const { getState, saveValue } = await createWorksheet(LEAK, PRESSURE, {
      ...LOCATION,
      attributes: { invisible: 'not x_leak' },
    });

    await saveValue('x_location', 'Loft');

    expect(listVisibleAnswers(await getState())).toMatchObject([{ field: { key: 'x_leak' } }]);
  });
});

describe('signatures', () => {
  test("the customer's signature is needed but is no missing answer", async () => {
    const { getState } = await createWorksheet({ ...SIGNATURE, isRequired: true });

    expect(await getState()).toMatchObject({ needsSignature: true, missingFields: [] });
  });

  test("a technician's signature that is the only one is a missing answer", async () => {
    const { getState } = await createWorksheet({ ...SIGNATURE, label: 'Technician signature' });

    expect(await getState()).toMatchObject({ needsSignature: false, missingFields: [{ key: 'x_signature' }] });
  });

  test('a signed worksheet refuses an answer', async () => {
    const { saveValue, signAsCustomer } = await createWorksheet(PRESSURE, SIGNATURE);
    await signAsCustomer();

    expect(await saveValue('x_pressure', 2)).toEqual({ outcome: 'locked' });
  });

  test('S13: a required field that is added after signing is not missing', async () => {
    const { listMissingKeys, office, runSync, signAsCustomer, templateId } = await createWorksheet(SIGNATURE);
    await signAsCustomer();

    office.addTemplateField(templateId, LOCATION);
    await runSync();

    expect(await listMissingKeys()).toEqual([]);
  });
});

describe('a started worksheet', () => {
  async function createStartedWorksheet() {
    const worksheet = await createWorksheet(PRESSURE, LEAK);
    await worksheet.saveValue('x_pressure', 1.5);
    await worksheet.saveValue('x_leak', true);
    return worksheet;
  }

  test('keeps its layout', async () => {
    const { listAnswers, office, runSync, templateId } = await createStartedWorksheet();

    office.setTemplateArch(templateId, '<form><field name="x_leak"/><field name="x_pressure"/></form>');
    await runSync();

    expect((await listAnswers()).map(({ field }) => field.key)).toEqual(['x_pressure', 'x_leak']);
  });

  test('is blocked by a new required field', async () => {
    const { listMissingKeys, office, runSync, templateId } = await createStartedWorksheet();

    office.addTemplateField(templateId, LOCATION);
    await runSync();

    expect(await listMissingKeys()).toEqual(['x_location']);
  });

  test('keeps the answer to a dropped field readable', async () => {
    const { listAnswers, office, runSync, templateId } = await createStartedWorksheet();

    office.removeTemplateField(templateId, 'x_pressure');
    await runSync();

    expect((await listAnswers())[0]).toMatchObject({ value: 1.5, isReadonly: true });
  });

  test('stays editable when its template breaks', async () => {
    const { office, runSync, saveValue, templateId } = await createStartedWorksheet();

    office.setTemplateArch(templateId, `<form>${'<div>'.repeat(100)}${'</div>'.repeat(100)}</form>`);
    await runSync();

    expect(await saveValue('x_pressure', 2)).toEqual({ outcome: 'saved' });
  });
});

test('a broken template affects only its own tasks', async () => {
  const intact = await createWorksheet(PRESSURE);

  const broken = await addWorksheetTask(intact, [], `<form>${'<div>'.repeat(100)}${'</div>'.repeat(100)}</form>`);

  expect((await broken.getState()).template.loadError).toContain('MAX_ARCH_DEPTH');
  expect((await intact.getState()).template.loadError).toBeNull();
});
