import { compact } from 'es-toolkit';

import type { Customer } from './customer';
import { formatAddress } from './formatAddress';

/** A street address comes first: Odoo can keep the old coordinates after an address changed. */
export function getNavigationDestination({ street, zip, city, country, coordinates }: Customer): string | null {
  if (!street && coordinates) return `${coordinates.latitude},${coordinates.longitude}`;
  const address = formatAddress({ street, zip, city });
  return address ? compact([address, country]).join(', ') : null;
}
