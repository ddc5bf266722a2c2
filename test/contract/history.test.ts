import { saveAnswer } from '../../src/actions/saveAnswer';
import { listHistoryEntries } from '../../src/database/historyEntries';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import type { TaskValues } from './support/AdapterFixture';
import { connectPhone } from './support/connectPhone';
import { createOffice, NOW } from './support/createOffice';
import { FIXTURES } from './support/fixtures';

describe.each(FIXTURES)('$name adapter', (fixture) => {
  async function setUpCustomer() {
    const office = await createOffice(fixture);
    const colleague = await office.createTechnician('Colin Colleague');
    const customerId = await office.createCustomer({ is_company: true });
    const { taskId } = await office.createTask({ customerId });

    async function createPastTask(ageInDays: number, values: Partial<TaskValues> = {}) {
      const plannedStart = NOW - ageInDays * DAY_MS;
      const { recordId } = await office.createTask({
        name: 'Pump repair',
        customerId,
        userId: colleague.userId,
        ...values,
      });
      await office.completeTask(recordId);
      await office.updateTask(recordId, { plannedStart, plannedEnd: plannedStart + HOUR_MS });
    }

    async function pullHistory() {
      const { context } = await connectPhone(office);
      return listHistoryEntries(context.database, taskId);
    }

    return { office, colleague, customerId, createPastTask, pullHistory };
  }

  test("history has a colleague's done task", async () => {
    const { createPastTask, pullHistory } = await setUpCustomer();
    await createPastTask(100);

    expect(await pullHistory()).toMatchObject([
      { name: 'Pump repair', technicianName: 'Colin Colleague', performedAt: NOW - 100 * DAY_MS },
    ]);
  });

  test("history has the tasks of the customer's contacts", async () => {
    const { office, customerId, createPastTask, pullHistory } = await setUpCustomer();
    await createPastTask(100, { customerId: await office.createCustomer({ name: 'Kitchen', parent_id: customerId }) });

    expect(await pullHistory()).toHaveLength(1);
  });

  test('history leaves out a task that is older than 24 months', async () => {
    const { createPastTask, pullHistory } = await setUpCustomer();
    await createPastTask(800);

    expect(await pullHistory()).toEqual([]);
  });

  test("the summary has the worksheet's answers", async () => {
    const { office, colleague, customerId, pullHistory } = await setUpCustomer();
    const { templateId, fieldKey } = await office.createTextTemplate();
    const { recordId, taskId } = await office.createTask({ customerId, templateId, userId: colleague.userId });
    const colleaguePhone = await connectPhone(office, colleague);
    await saveAnswer(colleaguePhone.context, { taskId, fieldKey, value: 'Replaced the seal' });
    await colleaguePhone.runSync();
    await office.completeTask(recordId);

    expect(await pullHistory()).toMatchObject([{ summary: expect.stringContaining('Replaced the seal') }]);
  });
});
