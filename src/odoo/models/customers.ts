import { compact, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { Customer } from '../../domain/customer';
import { hasField, type GatewayContext } from '../GatewayContext';
import { readRecords } from '../orm/searchRecords';
import { allowEmpty, optionalText, reference } from '../orm/valueSchemas';

const MODEL = 'res.partner';

const partnerSchema = z.object({
  id: z.number(),
  commercial_partner_id: allowEmpty(reference),
  phone: optionalText,
  mobile: optionalText.optional(),
  email: optionalText,
  street: optionalText,
  street2: optionalText,
  zip: optionalText,
  city: optionalText,
  country_id: allowEmpty(reference),
  partner_latitude: z.number(),
  partner_longitude: z.number(),
});

type PartnerReference = Pick<Customer, 'id' | 'name'>;

/**
 * Returns one customer for each distinct partner. One that the user cannot read keeps just its name. That is why this
 * is a request of its own: nested in a task listing, an unreadable partner would fail the whole listing.
 */
export async function readCustomers(
  context: GatewayContext,
  partnerReferences: PartnerReference[],
): Promise<Customer[]> {
  const references = uniqBy(partnerReferences, ({ id }) => id);
  const absentFields = hasField(context, MODEL, 'mobile') ? [] : ['mobile'];
  const partnerIds = references.map(({ id }) => id);
  const partners = await readRecords(context.client, { model: MODEL, absentFields }, partnerIds, partnerSchema);
  const partnersById = new Map(partners.map((partner) => [partner.id, partner]));
  return references.map((partnerReference) =>
    decodeCustomer(partnerReference, partnersById.get(partnerReference.id) ?? {}),
  );
}

function decodeCustomer({ id, name }: PartnerReference, partner: Partial<z.infer<typeof partnerSchema>>): Customer {
  const { partner_latitude: latitude = 0, partner_longitude: longitude = 0 } = partner;
  return {
    id,
    commercialId: partner.commercial_partner_id?.id ?? id,
    name,
    phone: partner.phone ?? partner.mobile ?? null,
    email: partner.email ?? null,
    street: compact([partner.street, partner.street2]).join(', ') || null,
    zip: partner.zip ?? null,
    city: partner.city ?? null,
    country: partner.country_id?.name ?? null,
    coordinates: latitude === 0 && longitude === 0 ? null : { latitude, longitude },
  };
}

/** Returns the `Customer.commercialId` of each readable partner, by partner id. */
export async function readCommercialIds(
  { client }: GatewayContext,
  partnerIds: number[],
): Promise<Map<number, number>> {
  const recordSchema = partnerSchema.pick({ id: true, commercial_partner_id: true });
  const partners = await readRecords(client, { model: MODEL }, partnerIds, recordSchema);
  return new Map(partners.map((partner) => [partner.id, partner.commercial_partner_id?.id ?? partner.id]));
}
