import { createResultResponse, createScriptedClient } from '../../../test/support/createScriptedClient';
import type { GatewayContext } from '../GatewayContext';
import { readCustomers } from './customers';

test('a partner that the user cannot read keeps its name', async () => {
  const { client } = createScriptedClient(async () => createResultResponse([]));
  const context = { client, account: { serverProfile: { fieldDescriptions: {} } } } as GatewayContext;

  expect(await readCustomers(context, [{ id: 7, name: 'Harbor Bakery' }])).toMatchObject([
    { id: 7, commercialId: 7, name: 'Harbor Bakery', street: null, coordinates: null },
  ]);
});
