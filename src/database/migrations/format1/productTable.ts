export const PRODUCT_TABLE_STATEMENTS = [
  'CREATE TABLE product (id INTEGER PRIMARY KEY, name TEXT NOT NULL, barcode TEXT, internalReference TEXT)',
];
