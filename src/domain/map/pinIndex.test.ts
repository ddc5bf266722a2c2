import { createPinIndex, listPins } from './pinIndex';

function listPinSizes(latitudes, regionDelta) {
  const sites = latitudes.map((latitude, index) => ({
    taskId: `project.task,${index}`,
    coordinates: latitude && { latitude, longitude: 4 },
  }));
  const region = { latitude: 50, longitude: 4, latitudeDelta: regionDelta, longitudeDelta: regionDelta };
  return listPins(createPinIndex(sites), region).map((pin) => pin.listSites().length);
}

test('nearby sites share a pin in a wide region', () => {
  expect(listPinSizes([50, 50.003], 1)).toEqual([2]);
});

test('nearby sites have their own pins in a narrow region', () => {
  expect(listPinSizes([50, 50.003], 0.01)).toEqual([1, 1]);
});

test('tasks at one address share a pin at the closest zoom', () => {
  expect(listPinSizes([50, 50], 0.00001)).toEqual([2]);
});

test('T5: a site without coordinates has no pin', () => {
  expect(listPinSizes([50, null], 360)).toEqual([1]);
});
