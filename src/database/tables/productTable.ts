import type { Product } from '../../domain/product';

export interface ProductTable {
  product: Product;
}
