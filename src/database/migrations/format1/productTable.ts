export const PRODUCT_TABLE_STATEMENTS = [
  `CREATE TABLE product (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    searchName TEXT,
    barcode TEXT,
    internalReference TEXT COLLATE NOCASE
  )`,
  // Without its leading zeros, a GTIN is the same text as UPC-A, EAN-13 and GTIN-14.
  "CREATE INDEX productByBarcode ON product (lower(ltrim(barcode, '0')))",
  'CREATE INDEX productByInternalReference ON product (internalReference)',
];
