import { screen, waitFor } from '@testing-library/react-native';

import { createFakeUiPlatform } from '../../dev/fakes/createFakeUiPlatform';
import { MINUTE_MS } from '../../src/domain/time';
import { createTestContext } from '../support/createTestContext';
import { launchApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const POSITION = { latitude: 50.0012, longitude: 4 };
/** In the order of their planned start. */
const CUSTOMERS = [
  { name: 'Site unknown', partner_latitude: 0, partner_longitude: 0 },
  { name: 'Site far', partner_latitude: 51, partner_longitude: 4 },
  { name: 'Site near', partner_latitude: 50.1, partner_longitude: 4 },
];

async function renderToday({ customers = CUSTOMERS, uiPlatform = createFakeUiPlatform() } = {}) {
  const testContext = await createTestContext();
  const { office, clock } = testContext;
  customers.forEach((customer, index) => {
    office.createTask({
      customerId: office.createCustomer(customer),
      plannedStart: clock.getTime() + index * MINUTE_MS,
    });
  });
  await testContext.runSync();
  uiPlatform.locationProvider.position = POSITION;
  return launchApp(testContext, { uiPlatform });
}

function listSiteNames() {
  return screen.getAllByText(/^Site /).map((element) => element.props.children);
}

test('acceptance 11: T5: offline, the map is a list by distance that ends with the site at (0, 0)', async () => {
  const app = await renderToday();
  await app.setConnectionType('none');

  await pressButton('Map');

  expect(await screen.findByText('Map unavailable offline')).toBeOnTheScreen();
  expect(listSiteNames()).toEqual(['Site near', 'Site far', 'Site unknown']);
});

test('with location denied, the list is sorted by time', async () => {
  const app = await renderToday();
  app.uiPlatform.locationProvider.position = null;

  await pressButton('Map');
  await pressButton('Show as a list');

  expect(listSiteNames()).toEqual(['Site unknown', 'Site far', 'Site near']);
});

test('a pin opens its task', async () => {
  await renderToday();
  await pressButton('Map');
  await screen.findByTestId('map');

  await pressButton(/^Site far/);

  await screen.findByRole('button', { name: 'Mark done' });
  expect(listSiteNames()).toContain('Site far');
});

test('a cluster zooms in to its sites', async () => {
  await renderToday({
    customers: [...CUSTOMERS, { name: 'Site next door', partner_latitude: 50.102, partner_longitude: 4 }],
  });
  await pressButton('Map');

  await pressButton('2 jobs');

  expect(await screen.findByRole('button', { name: /^Site next door/ })).toBeOnTheScreen();
});

test('a cluster at one address lists its tasks', async () => {
  await renderToday({ customers: [CUSTOMERS[1], { ...CUSTOMERS[1], name: 'Site upstairs' }] });
  await pressButton('Map');

  await pressButton('2 jobs');

  expect(listSiteNames()).toEqual(['Site far', 'Site upstairs']);
});

test('a map that does not load is replaced by the list', async () => {
  const app = await renderToday();
  app.uiPlatform.mapProvider.failsToLoad = true;
  await pressButton('Map');
  await screen.findByTestId('map');

  await app.advanceMinutes(1);

  expect(await screen.findByText('The map could not be loaded')).toBeOnTheScreen();
});

test('a build without a map key shows the list', async () => {
  await renderToday({ uiPlatform: { ...createFakeUiPlatform(), mapProvider: null } });

  await pressButton('Map');

  await waitFor(() => expect(listSiteNames()).toEqual(['Site near', 'Site far', 'Site unknown']));
});
