import { compact } from 'es-toolkit';

import type { Customer } from './customer';

/** Returns the address on one line, without the country. It is empty for a customer who has none. */
export function formatAddress({ street, zip, city }: Pick<Customer, 'street' | 'zip' | 'city'>): string {
  return compact([street, compact([zip, city]).join(' ')]).join(', ');
}
