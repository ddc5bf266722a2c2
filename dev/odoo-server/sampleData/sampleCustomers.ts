import { mapValues } from 'es-toolkit';

import type { Office } from '../office/Office';

export const SAMPLE_DEPOT_POSITION = { latitude: 51.4474, longitude: -2.5706 };

// Sample data: invented customers in Bristol, with phone numbers from the range that is reserved for fiction.
const SITES = {
  bakery: ['Harbour Bakery', '12 Wapping Road', 'BS1 4RH', 51.4462, -2.5978],
  nursery: ['Little Acorns Nursery', '48 Chandos Road', 'BS6 6PF', 51.4667, -2.6041],
  muller: ['Anna Müller', '7 Sion Hill', 'BS8 4BA', 51.4544, -2.6243],
  hotel: ['The Ropewalk Hotel', '3 Queen Square', 'BS1 4JQ', 51.4512, -2.5951],
  dentist: ['Southville Dental Practice', '210 North Street', 'BS3 1JF', 51.4413, -2.6102],
  okafor: ['Daniel Okafor', '91 Gloucester Road', 'BS7 8AS', 51.4735, -2.5911],
  careHome: ['Elmfield House Residential Care Home and Day Centre', '25 Henleaze Road', 'BS9 4EX', 51.4856, -2.6137],
  gym: ['Ironworks Gym', 'Unit 4, Feeder Road', 'BS2 0SB', 51.4489, -2.5688],
  patel: ['Priya Patel', '16 Wells Road', 'BS4 2AX', 51.4421, -2.5781],
  farm: ['Dundry Hill Farm', 'Highridge Road', 'BS41 8JW', 0, 0],
} as const;

const EQUIPMENT = [
  ['bakery', 'Calora 42 system boiler', 'CL42-190733'],
  ['nursery', 'Calora 30 combi boiler', 'CL30-221408'],
  ['muller', 'Calora 24 combi boiler', 'CL24-170256'],
  ['hotel', 'Thermex 120 cascade boiler', 'TX120-88341'],
  ['hotel', 'Aquastor 500 hot water cylinder', 'AQ500-10592'],
  ['careHome', 'Aerotherm 16 heat pump', 'AT16-240117'],
] as const;

export type SampleCustomerIds = Record<keyof typeof SITES | 'hotelSpa', number>;

export function createSampleCustomers(office: Office): SampleCustomerIds {
  const address = { city: 'Bristol', country_id: office.createRecord('res.country', { name: 'United Kingdom' }) };
  const customerIds = mapValues(SITES, ([name, street, zip, partner_latitude, partner_longitude], key) => {
    const phone = `+44 117 496 0${101 + Object.keys(SITES).indexOf(key) * 37}`;
    const email = `${key.toLowerCase()}@example.com`;
    return office.createCustomer({ ...address, name, street, zip, partner_latitude, partner_longitude, phone, email });
  });
  for (const [key, name, serial] of EQUIPMENT) office.createEquipment({ customerId: customerIds[key], name, serial });
  const spaValues = { name: 'Spa', parent_id: customerIds.hotel, street: '5 Queen Square', zip: 'BS1 4JQ' };
  return { ...customerIds, hotelSpa: office.createCustomer({ ...address, ...spaValues }) };
}
