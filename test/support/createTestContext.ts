import { createFakeOdooServer } from '../../dev/odoo-server/createFakeOdooServer';
import { createTaskId, type TaskId } from '../../src/domain/task';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './createTestPhone';
import { TEST_START_TIME } from './createTestPlatform';

type FakeServer = ReturnType<typeof createFakeOdooServer>;
type Office = FakeServer['office'];
type PhoneOptions = Omit<TestPhoneOptions, 'fetch' | 'credentials'>;

export interface TestContextOptions extends PhoneOptions, Omit<Parameters<typeof createFakeOdooServer>[0], 'getTime'> {
  /** `false` leaves the phone signed out. */
  isSignedIn?: boolean;
}

export interface TestContext extends TestPhone {
  server: FakeServer;
  office: Office;
  /** Creates a task as the office and syncs. `recordId` is its id in `office` calls. */
  addTask(values?: Parameters<Office['createTask']>[0]): Promise<{ taskId: TaskId; recordId: number }>;
  /** Returns another phone, with a clock of its own, that is signed in as `login`. */
  addPhone(options?: PhoneOptions & { login?: string }): Promise<TestPhone>;
}

/** Returns a phone that is signed in to a fake Odoo and synced. The server follows this phone's clock. */
export async function createTestContext(options: TestContextOptions = {}): Promise<TestContext> {
  const { isSignedIn = true, startTime = TEST_START_TIME } = options;
  const phones: TestPhone[] = [];
  const getTime = () => phones[0]?.clock.getTime() ?? startTime;
  const server = createFakeOdooServer({ ...options, getTime });
  const { credentials, fetch, office } = server;
  const phone = await createTestPhone({ ...options, fetch, credentials: isSignedIn ? credentials : null });
  phones.push(phone);

  return {
    ...phone,
    server,
    office,
    async addTask(values = {}) {
      const recordId = office.createTask(values);
      await phone.runSync();
      return { taskId: createTaskId(office.taskModel, recordId), recordId };
    },
    async addPhone({ login = credentials.login, ...phoneOptions } = {}) {
      const otherPhone = await createTestPhone({
        startTime: getTime(),
        seed: `${options.seed ?? 1}/${phones.length}`,
        ...phoneOptions,
        fetch,
        credentials: { ...credentials, login, password: login },
      });
      phones.push(otherPhone);
      return otherPhone;
    },
  };
}
