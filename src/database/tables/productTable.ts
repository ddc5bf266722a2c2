import type { Product } from '../../domain/product';

export interface ProductTable {
  /** `searchName` is `name` without accents. It is `null` for an ASCII name, which `LIKE` matches as it is. */
  product: Product & { searchName: string | null };
}
