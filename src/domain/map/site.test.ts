import { getDistanceMeters, sortSites } from './site';

const SITES = [
  { taskName: 'unlocated', plannedStart: 1, coordinates: null },
  { taskName: 'near', plannedStart: null, coordinates: { latitude: 50.1, longitude: 4 } },
  { taskName: 'far', plannedStart: 2, coordinates: { latitude: 51, longitude: 4 } },
];

test('one degree across the antimeridian at the equator is 111 km', () => {
  const distanceMeters = getDistanceMeters({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 });

  expect(Math.round(distanceMeters / 1000)).toBe(111);
});

test('T5: sites are sorted by distance, and one without coordinates comes last without a distance', () => {
  expect(sortSites(SITES, { latitude: 50, longitude: 4 })).toMatchObject([
    { taskName: 'near' },
    { taskName: 'far' },
    { taskName: 'unlocated', distanceMeters: null },
  ]);
});

test('without a position, sites are sorted by planned start', () => {
  expect(sortSites(SITES, null).map((site) => site.taskName)).toEqual(['unlocated', 'far', 'near']);
});
