import type { FetchResponse } from '../../../src/platform/Fetch';
import { recordCommit } from '../model/commits';
import type { LoggedRequest, ReferenceModel } from '../model/ReferenceModel';
import type { World } from '../world/World';

const UUID_PATTERN = /[0-9a-f]{8}(?:[-_][0-9a-f]{4}){3}[-_][0-9a-f]{12}/;

/** Gives each record that `load` returned the key of the phone's record whose UUID is in the same row. */
function linkCreatedRecords({ recordKeys }: ReferenceModel, request: LoggedRequest): void {
  const [, rows] = JSON.parse(request.init.body).params.args;
  const serverIds: number[] = JSON.parse(request.response.text).result?.ids || [];
  serverIds.forEach((serverId, index) => {
    const uuid = UUID_PATTERN.exec(rows[index][0])?.[0].replaceAll('_', '-');
    if (uuid) recordKeys.set(`${request.modelName},${serverId}`, recordKeys.get(uuid) ?? uuid);
  });
}

/** Lets the server handle `request`, and records what it changed. */
export async function deliverRequest(world: World, request: LoggedRequest): Promise<FetchResponse> {
  const { model, server } = world;
  const response = await server.fetch(request.url, request.init);
  request.response = { handledAt: model.getNextSequence(), text: await response.text() };
  if (request.rpcMethod === 'load') linkCreatedRecords(model, request);
  if (request.isWrite) recordCommit(world, request);
  return response;
}

export async function commitLateRequests(world: World): Promise<void> {
  const lateRequests = world.model.requests.filter(({ isLate, response }) => isLate && !response);
  for (const request of lateRequests) await deliverRequest(world, request);
}
