import type { Product } from '../../domain/product';

export interface ProductTable {
  /** `searchName` is `name` without accents, or `null` when `name` has none. */
  product: Product & { searchName: string | null };
}
