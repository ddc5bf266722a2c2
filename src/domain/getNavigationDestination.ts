import { compact } from 'es-toolkit';

import type { Customer } from './customer';

/** A street address comes first: Odoo can keep the old coordinates after an address changed. */
export function getNavigationDestination({ street, zip, city, country, coordinates }: Customer): string | null {
  if (!street && coordinates) return `${coordinates.latitude},${coordinates.longitude}`;
  const locality = compact([zip, city]).join(' ');
  return street || locality ? compact([street, locality, country]).join(', ') : null;
}
