export interface Product {
  id: number;
  name: string;
  barcode: string | null;
  internalReference: string | null;
}

/** Returns the name as Odoo displays it, so that the office can tell products of the same name apart. */
export function formatProductName({ name, internalReference }: Product): string {
  return internalReference ? `[${internalReference}] ${name}` : name;
}
