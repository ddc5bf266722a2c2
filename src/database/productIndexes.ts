import { sql } from 'kysely';

import type { Database } from './Database';
import { countProducts } from './products';

const INDEXED_COLUMNS = { productByBarcode: 'barcode', productByInternalReference: 'internalReference' };

/** Building the indexes holds the connection, so this bounds the wait of a tap. */
const MAX_UNINDEXED_PRODUCT_COUNT = 100_000;

/**
 * Call it before storing each page of a complete listing. It postpones the indexes during the first one: their keys
 * arrive in random order, so each page would rewrite most of them. Meanwhile a lookup reads the table.
 */
export async function updateProductIndexes(
  transaction: Database,
  { isLastPage }: { isLastPage: boolean },
): Promise<void> {
  const productCount = await countProducts(transaction);
  for (const [indexName, column] of Object.entries(INDEXED_COLUMNS)) {
    if (isLastPage || productCount >= MAX_UNINDEXED_PRODUCT_COUNT) {
      await sql.raw(`CREATE INDEX IF NOT EXISTS ${indexName} ON product (${column})`).execute(transaction);
    } else if (productCount === 0) {
      await sql.raw(`DROP INDEX IF EXISTS ${indexName}`).execute(transaction);
    }
  }
}
