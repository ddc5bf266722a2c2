import { OUTBOX_TABLE_STATEMENTS } from './format1/outboxTables';
import { PRODUCT_TABLE_STATEMENTS } from './format1/productTable';
import { PULLED_TABLE_STATEMENTS } from './format1/pulledTables';
import { WORK_TABLE_STATEMENTS } from './format1/workTables';

/** The SQL statements that convert one database format to the next. */
export type Migration = readonly string[];

/** The migration at index `n` produces format `n + 1`. A released migration is never edited. */
export const MIGRATIONS: readonly Migration[] = [
  [...PULLED_TABLE_STATEMENTS, ...PRODUCT_TABLE_STATEMENTS, ...WORK_TABLE_STATEMENTS, ...OUTBOX_TABLE_STATEMENTS],
];
