import { getNavigationDestination } from './getNavigationDestination';

const ADDRESS = { street: 'Quay Road 4', zip: '2000', city: 'Antwerp', country: 'Belgium' };
const COORDINATES = { latitude: 50.85, longitude: 4.35 };

test('T5: a street address is preferred to coordinates, which may be outdated', () => {
  expect(getNavigationDestination({ ...ADDRESS, coordinates: COORDINATES })).toBe('Quay Road 4, 2000 Antwerp, Belgium');
});

test('a site without a street is reached by its coordinates', () => {
  expect(getNavigationDestination({ ...ADDRESS, street: null, coordinates: COORDINATES })).toBe('50.85,4.35');
});

test('a country alone is no destination', () => {
  const customer = { street: null, zip: null, city: null, country: 'Belgium', coordinates: null };

  expect(getNavigationDestination(customer)).toBeNull();
});
