import { sql } from 'kysely';

import type { Equipment } from '../domain/customer';
import type { TaskId } from '../domain/task';
import type { Database } from './Database';

/** Finds a machine of the task's customer by its serial number, in any letter case. */
export async function findEquipment(database: Database, taskId: TaskId, serial: string): Promise<Equipment | null> {
  const equipment = await database
    .selectFrom('task')
    .innerJoin('customer', 'customer.id', 'task.customerId')
    .innerJoin('equipment', 'equipment.commercialId', 'customer.commercialId')
    .selectAll('equipment')
    .where('task.id', '=', taskId)
    .where(sql<boolean>`serial = ${serial} COLLATE NOCASE`)
    .executeTakeFirst();
  return equipment ?? null;
}
