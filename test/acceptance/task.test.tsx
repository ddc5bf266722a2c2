import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { openTask, pressButton } from '../support/userActions';

const TASK_NAME = 'Boiler service';

async function renderTask(taskValues = {}) {
  const app = await renderApp();
  const customerId = app.office.createCustomer({ name: 'Bakery', phone: '+32 9 555 01 01', email: 'shop@example.com' });
  const task = await app.addTask({ name: TASK_NAME, customerId, ...taskValues });
  await app.setConnectionType('none');
  await openTask(TASK_NAME);
  return { ...app, ...task };
}

async function runTimer(app, minuteCount) {
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Stop' });
  await app.advanceMinutes(minuteCount);
}

test("the customer's phone number and e-mail address open the phone's apps", async () => {
  const { uiPlatform } = await renderTask();

  await pressButton(/, Call$/);
  await pressButton(/, E-mail$/);

  expect(uiPlatform.externalApps.openedUrls).toEqual(['tel:+3295550101', 'mailto:shop@example.com']);
});

test('a stage chosen offline reaches the server', async () => {
  const app = await renderTask();
  await pressButton(/^Stage: /);
  await fireEvent.press(await screen.findByRole('radio', { name: 'In Progress' }));
  await screen.findByRole('button', { name: 'Stage: In Progress' });

  await app.setConnectionType('wifi');
  await app.runSync();

  expect(app.office.getTask(app.recordId).stageName).toBe('In Progress');
});

test('Mark done stops the timer and returns to Today, which shows the task as done', async () => {
  const app = await renderTask();
  await runTimer(app, 90);

  await pressButton('Mark done');

  expect(
    await screen.findByRole('button', { name: /Boiler service.*Done.*1:30 h.*Waiting to send/ }),
  ).toBeOnTheScreen();
});

test('Mark done asks first when no time is logged', async () => {
  await renderTask();

  await pressButton('Mark done');
  expect(screen.getByRole('heading', { name: 'No time logged' })).toBeOnTheScreen();
  await pressButton('Mark done anyway');

  expect(await screen.findByText('1/1')).toBeOnTheScreen();
});

test('the task lists what is left before Mark done', async () => {
  const app = await renderApp();
  const fields = [
    { name: 'x_pressure', label: 'Pressure', type: 'float', isRequired: true },
    { name: 'x_signature', label: 'Customer signature', type: 'binary', widget: 'signature' },
  ];
  await app.addTask({ name: TASK_NAME, templateId: app.office.createTemplate({ name: 'Boiler check', fields }) });

  await openTask(TASK_NAME);

  expect(screen.getByText('1 required answer')).toBeOnTheScreen();
  expect(screen.getByText('Signature')).toBeOnTheScreen();
});

test("S7: a rejection is shown on its task with the server's message", async () => {
  const app = await renderTask();
  app.office.addConstraint('account.analytic.line', () => 'The timesheet period is closed.');
  await runTimer(app, 30);
  await pressButton('Stop');

  await app.setConnectionType('wifi');

  expect(await screen.findByText(/The timesheet period is closed\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a task that the office deletes keeps its unsynced work and offers an export instead of Mark done', async () => {
  const app = await renderTask();
  await runTimer(app, 30);
  await pressButton('Stop');
  app.office.deleteTask(app.recordId);

  await app.setConnectionType('wifi');

  expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
});

describe('description', () => {
  test('an https link opens, and a javascript: link does not', async () => {
    const { uiPlatform } = await renderTask({
      description:
        '<p><a href="javascript:alert(1)">Script</a></p><p><a href="https://example.com/manual">Manual</a></p>',
    });

    await fireEvent.press(screen.getByText('Script'));
    await fireEvent.press(screen.getByText('Manual'));

    expect(uiPlatform.externalApps.openedUrls).toEqual(['https://example.com/manual']);
  });

  test('text that the office coloured with a font tag is shown', async () => {
    await renderTask({ description: '<p><font style="color: red">Gas is off</font></p>' });

    expect(screen.getByText('Gas is off')).toBeOnTheScreen();
  });

  test('an image on another host is replaced by a placeholder', async () => {
    await renderTask({ description: '<p>Diagram</p><img src="https://tracker.example/pixel.png">' });

    expect(await screen.findByText('Picture not on this phone')).toBeOnTheScreen();
  });

  test('deeply nested HTML is replaced by a notice', async () => {
    await renderTask({ description: `${'<div>'.repeat(5000)}Text${'</div>'.repeat(5000)}` });

    expect(screen.getByText(/^This text is too large to show here/)).toBeOnTheScreen();
  });

  test('a very long text is shortened, and says so', async () => {
    await renderTask({ description: '<p>Check the valve.</p>'.repeat(5000) });

    expect(screen.getByText(/^This text is shortened/)).toBeOnTheScreen();
  });
});
