export const PRODUCT_TABLE_STATEMENTS = [
  `CREATE TABLE product (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    searchName TEXT,
    barcode TEXT,
    internalReference TEXT COLLATE NOCASE
  )`,
  'CREATE INDEX productByBarcode ON product (barcode)',
  'CREATE INDEX productByInternalReference ON product (internalReference)',
];
