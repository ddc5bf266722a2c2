export interface Product {
  id: number;
  name: string;
  barcode: string | null;
  internalReference: string | null;
}
