import { isEqual, pickBy } from 'es-toolkit';

import { listOperations } from '../../../src/database/outbox/operations';
import { listTaskStates } from '../../../src/database/pull/pulledTasks';
import { createTaskId, type TaskId } from '../../../src/domain/task';
import { getPartCode, getUsage } from '../commands/partCommands';
import { getServerValue } from '../model/commits';
import { getEntityIdentity } from '../model/getEntityIdentity';
import { readTaskScreens } from '../model/readTaskScreens';
import type { ReferenceModel, ServerRecordState } from '../model/ReferenceModel';
import { getPartIdentity, getTaskIdentity } from '../model/values';
import type { Phone, World } from '../world/World';
import { InvariantViolation } from './InvariantViolation';
import { isUsageReported } from './isUsageReported';

/** Lists the task, its current worksheet with the table rows, its notes and files, and the time of `userId`. */
function listExpectedRecords({ commits }: ReferenceModel, taskId: TaskId, userId: number): ServerRecordState[] {
  const commit = commits.at(-1);
  const templateFields = String(
    getServerValue(commit, { ...getTaskIdentity('task', taskId), field: 'templateFields' }),
  ).split(',');
  const isShownField = (field: string) =>
    field.startsWith('x_') ? [...templateFields, 'x_cell'].includes(field) : field !== 'templateFields';

  return commit.records
    .filter((record) => record.taskId === taskId && record.kind !== 'part')
    .filter(({ kind, origin }) =>
      kind === 'worksheetRow'
        ? templateFields.some((field) => origin.modelName.endsWith(`_${field}`))
        : kind !== 'timeEntry' || origin.creatorId === userId,
    )
    .map((record) => ({ ...record, values: pickBy(record.values, (_, field) => isShownField(field)) }));
}

/** A note or a file that was not made on `phone` is a message or a document there. */
function hasReadOnlyCopy({ database }: Phone, { kind, origin }: ServerRecordState): boolean {
  const table = { note: 'message', attachment: 'document' }[kind];
  return !!table && database.executeStatement(`SELECT id FROM ${table} WHERE id = ?`, [origin.serverId]).length > 0;
}

async function compareTask(world: World, phone: Phone, taskId: TaskId): Promise<void> {
  const { model } = world;
  const { appProcess, userId } = phone;
  const operations = await listOperations(appProcess.services.database, taskId);
  const unsyncedKeys = operations.map((operation) => getEntityIdentity(model, operation).key);
  const { partLines, records: phoneRecords } = await readTaskScreens(world, phone, taskId);
  const serverRecords = listExpectedRecords(model, taskId, userId).filter(
    (record) => phoneRecords.some(({ key }) => key === record.key) || !hasReadOnlyCopy(phone, record),
  );

  for (const { key, kind } of [...phoneRecords, ...serverRecords]) {
    const [phoneValues, serverValues] = [phoneRecords, serverRecords].map((records) =>
      records.filter((record) => record.key === key).map(({ values }) => values),
    );
    if (unsyncedKeys.includes(key) || isEqual(phoneValues, serverValues)) continue;
    throw new InvariantViolation(assertPhonesMatchServer, { userId, kind, key, phoneValues, serverValues });
  }

  for (const line of partLines.filter(({ route }) => route !== null)) {
    const usage = { ...getPartIdentity(taskId, getPartCode(line)), userId, value: getUsage(line) };
    const isUnsynced = operations.some(({ entityType }) => entityType === 'partLine' || entityType === 'note');
    if (isUnsynced || model.abandonedPartKeys.has(usage.key) || isUsageReported(model.commits.at(-1), usage)) continue;
    throw new InvariantViolation(assertPhonesMatchServer, usage);
  }
}

/** Each phone has exactly its technician's tasks, and shows Odoo's values for every record that it calls synced. */
export async function assertPhonesMatchServer(world: World): Promise<void> {
  const { assignees, office, variant } = world.company;
  // A completion publishes again a shift that the office withdrew after the re-read.
  const republishedIds = office
    .listTasks()
    .filter(({ id, status }) => variant === 'planning' && status === 'done' && !assignees.has(id))
    .map(({ id }) => createTaskId(office.taskModel, id));
  for (const phone of world.phones) {
    const { appProcess, userId } = phone;
    const tasks = await listTaskStates(appProcess.services.database);
    const taskIds = tasks
      .filter(({ id, removalReason }) => removalReason === null && !republishedIds.includes(id))
      .map(({ id }) => id);
    const expectedIds = [...assignees]
      .filter(([, userIds]) => userIds.includes(userId))
      .map(([id]) => createTaskId(office.taskModel, id));
    if (!isEqual(taskIds.sort(), expectedIds.sort()))
      throw new InvariantViolation(assertPhonesMatchServer, { userId, taskIds, expectedIds });
    for (const taskId of taskIds) await compareTask(world, phone, taskId);
  }
}
