import { sql } from 'kysely';

import { normalizeSearchText } from '../domain/normalizeSearchText';
import type { Product } from '../domain/product';
import type { Database } from './Database';

/** `LIKE` ignores the case of ASCII letters by itself, and normalizing only the others is much faster. */
function findSearchName(name: string): string | null {
  const searchName = name.replace(/[^ -~]+/g, normalizeSearchText);
  return searchName === name ? null : searchName;
}

/** Inserts or replaces `products` with one statement and one parameter, whatever their number. */
export async function storeProducts(transaction: Database, products: Product[]): Promise<void> {
  const rows = products.map(({ id, name, barcode, internalReference }) => [
    id,
    name,
    findSearchName(name),
    barcode,
    internalReference,
  ]);
  await sql`
    REPLACE INTO product (id, name, searchName, barcode, internalReference)
    SELECT value ->> 0, value ->> 1, value ->> 2, trim(value ->> 3), trim(value ->> 4)
    FROM json_each(${JSON.stringify(rows)})
  `.execute(transaction);
}

export async function deleteProducts(transaction: Database, productIds: number[]): Promise<void> {
  await sql`DELETE FROM product WHERE id IN (SELECT value FROM json_each(${JSON.stringify(productIds)}))`.execute(
    transaction,
  );
}

/** Deletes the products that one page of a complete listing lacks. `lastId` is `null` on the last page. */
export async function deleteMissingProducts(
  transaction: Database,
  { afterId, lastId, keptIds }: { afterId: number; lastId: number | null; keptIds: number[] },
): Promise<void> {
  await sql`
    DELETE FROM product
    WHERE id > ${afterId} AND id <= ${lastId ?? Number.MAX_SAFE_INTEGER}
      AND id NOT IN (SELECT value FROM json_each(${JSON.stringify(keptIds)}))
  `.execute(transaction);
}

export async function countProducts(database: Database): Promise<number> {
  const { productCount } = await database
    .selectFrom('product')
    .select(({ fn }) => fn.countAll<number>().as('productCount'))
    .executeTakeFirstOrThrow();
  return productCount;
}
