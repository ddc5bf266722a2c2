import type { Kysely } from 'kysely';

import type { OutboxTables } from './tables/outboxTables';
import type { ProductTable } from './tables/productTable';
import type { PulledTables } from './tables/pulledTables';
import type { WorkTables } from './tables/workTables';

export type Tables = PulledTables & ProductTable & WorkTables & OutboxTables;

/**
 * The database or one of its transactions. There is one connection, so code inside a transaction must use that
 * transaction: a query on the database would wait for it forever.
 */
export type Database = Kysely<Tables>;
