import { once, sortBy, uniqBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';

import { parseBarcode } from '../domain/barcode/parseBarcode';
import { normalizeSearchText } from '../domain/normalizeSearchText';
import type { Product } from '../domain/product';
import type { Database, Tables } from './Database';

export const MAX_SEARCH_RESULT_COUNT = 50;
const MAX_SEARCH_TEXT_LENGTH = 200;
const GTIN_LENGTHS = [8, 12, 13, 14];

// Building this query takes longer than running it, so it is compiled once and given a new parameter.
const compileBarcodeQuery = once((database: Database) => selectProducts(database).where('barcode', '=', '').compile());

function selectProducts(database: Database): SelectQueryBuilder<Tables, 'product', Product> {
  return database
    .selectFrom('product')
    .select(['id', 'name', 'barcode', 'internalReference'])
    .limit(sql.lit(MAX_SEARCH_RESULT_COUNT));
}

/**
 * Lists the products that a scanned or typed code identifies. A barcode takes precedence over an internal reference.
 * Odoo does not keep internal references unique, so several products can match.
 */
export async function listProductsByCode(database: Database, text: string): Promise<Product[]> {
  const code = text.trim();
  const { rows: exactMatches } = await database.executeQuery<Product>({
    ...compileBarcodeQuery(database),
    parameters: [code],
  });
  if (exactMatches.length > 0) return exactMatches;

  const equivalentMatches = await selectProducts(database)
    .where('barcode', 'in', listEquivalentBarcodes(code))
    .execute();
  if (equivalentMatches.length > 0) return equivalentMatches;
  return selectProducts(database).where('internalReference', '=', code).execute();
}

/** A catalogue can hold a GTIN with any number of its leading zeros, and another code in either letter case. */
function listEquivalentBarcodes(code: string): string[] {
  const { gtin } = parseBarcode(code);
  if (!gtin) return [code.toUpperCase(), code.toLowerCase()];
  const significantDigits = gtin.replace(/^0+/, '');
  return GTIN_LENGTHS.map((length) => significantDigits.padStart(length, '0'));
}

/** Lists the products that `text` identifies as a code, then those that contain each of its words. */
export async function searchProducts(database: Database, text: string): Promise<Product[]> {
  const words = normalizeSearchText(text.slice(0, MAX_SEARCH_TEXT_LENGTH)).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];

  let query = selectProducts(database);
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
