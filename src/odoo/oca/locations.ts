import { z } from 'zod';

import type { Customer } from '../../domain/customer';
import type { GatewayContext } from '../GatewayContext';
import { readCustomers } from '../models/customers';
import { readRecords } from '../orm/searchRecords';
import { reference } from '../orm/valueSchemas';

const locationSchema = z.object({
  id: z.number(),
  display_name: z.string(),
  partner_id: reference,
  owner_id: reference,
});

export type Locations = Map<number, z.infer<typeof locationSchema>>;

/** Returns the readable locations by id. Nested in a read of orders, one of another company would fail all of it. */
export async function readLocations({ client }: GatewayContext, locationIds: number[]): Promise<Locations> {
  const locations = await readRecords(client, { model: 'fsm.location' }, locationIds, locationSchema);
  return new Map(locations.map((location) => [location.id, location]));
}

/** The customer of an order is its location. The locations of one owner share their history and equipment. */
export async function readLocationCustomers(context: GatewayContext, locationsById: Locations): Promise<Customer[]> {
  const locations = [...locationsById.values()];
  const references = [
    ...locations.map((location) => ({ id: location.partner_id.id, name: location.display_name })),
    ...locations.map((location) => location.owner_id),
  ];
  const partners = new Map((await readCustomers(context, references)).map((partner) => [partner.id, partner]));
  return locations.flatMap((location) => {
    const site = partners.get(location.partner_id.id);
    const owner = partners.get(location.owner_id.id);
    if (!site || !owner) return [];
    return {
      ...site,
      commercialId: owner.commercialId,
      phone: site.phone ?? owner.phone,
      email: site.email ?? owner.email,
    };
  });
}
