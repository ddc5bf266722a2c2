import { once, sortBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';

import { parseBarcode } from '../domain/barcode/parseBarcode';
import { normalizeSearchText } from '../domain/normalizeSearchText';
import type { Product } from '../domain/product';
import type { Database } from './Database';

export const MAX_SEARCH_RESULT_COUNT = 50;
const MAX_SEARCH_TEXT_LENGTH = 200;

const PRODUCT_COLUMNS = ['id', 'name', 'barcode', 'internalReference'] as const;

// Building this query takes longer than running it, so it is compiled once and given new parameters.
const compileCodeQuery = once((database: Database) =>
  database
    .selectFrom('product')
    .select(PRODUCT_COLUMNS)
    .where(sql<boolean>`lower(ltrim(barcode, '0')) IN (lower(ltrim(?, '0')), ltrim(?, '0')) OR internalReference = ?`)
    .limit(sql.lit(MAX_SEARCH_RESULT_COUNT))
    .compile(),
);

/**
 * Lists the products that a scanned or typed code identifies. A barcode takes precedence over an internal reference.
 * Odoo does not keep internal references unique, so several products can match.
 */
export async function listProductsByCode(database: Database, text: string): Promise<Product[]> {
  const code = text.trim();
  const { gtin = null } = parseBarcode(code);
  const { rows } = await database.executeQuery<Product>({
    ...compileCodeQuery(database),
    parameters: [code, gtin, code],
  });

  const predicates: ((product: Product) => boolean)[] = [
    ({ barcode }) => barcode === code,
    ({ barcode }) => barcode?.padStart(14, '0') === gtin,
    ({ internalReference }) => internalReference === code,
    ({ barcode, internalReference }) =>
      [barcode?.toLowerCase(), internalReference?.toLowerCase()].includes(code.toLowerCase()),
  ];
  const predicate = predicates.find((isMatch) => rows.some(isMatch));
  return predicate ? rows.filter(predicate) : [];
}

/** Lists the products that `text` identifies as a code, then those that contain each of its words. */
export async function searchProducts(database: Database, text: string): Promise<Product[]> {
  const words = normalizeSearchText(text.slice(0, MAX_SEARCH_TEXT_LENGTH)).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];

  let query = database.selectFrom('product').select(PRODUCT_COLUMNS).limit(MAX_SEARCH_RESULT_COUNT);
  for (const word of words) {
    const containsWord = sql`LIKE ${`%${word.replace(/[\\%_]/g, '\\$&')}%`} ESCAPE '\\'`;
    query = query.where(
      sql<boolean>`(coalesce(searchName, name) ${containsWord} OR internalReference ${containsWord} OR barcode ${containsWord})`,
    );
  }
  // Sorting in SQL would read the whole catalogue instead of stopping at the limit.
  const wordMatches = sortBy(await query.execute(), [({ name }) => normalizeSearchText(name)]);
  return uniqBy([...(await listProductsByCode(database, text)), ...wordMatches], ({ id }) => id);
}
