import { setImmediate } from 'node:timers/promises';

import type { Fetch, FetchResponse } from '../../../src/platform/Fetch';
import { createExclusiveRunner } from '../../../src/sync/createExclusiveRunner';
import type { LoggedRequest } from '../model/ReferenceModel';
import type { RequestEvent, Step } from '../Week';
import type { Phone, World } from '../world/World';
import { deliverRequest } from './deliverRequest';
import { PERSISTENT_FAULTS, REQUEST_FAULTS, type RequestFaultName } from './requestFaults';

const WRITE_METHOD_PATTERN = /^(load|create|write|web_save|unlink|message_post|set_\w+|action_\w+)$/;

/** Far above what a week's work needs. A sync that reaches it is in a loop. */
const MAX_REQUEST_COUNT = 1000;

export interface SyncNetwork {
  fetch: Fetch;
  /** Waits for the requests in flight. Rejects if a concurrent step failed, which the app would take for a network error. */
  close(): Promise<void>;
}

/** Returns the network of one sync. It handles one request at a time and applies `events`. */
export function createSyncNetwork(
  world: World,
  phone: Phone,
  events: RequestEvent[],
  playStep: (step: Step) => Promise<void>,
): SyncNetwork {
  const { model } = world;
  const { appProcess, userId } = phone;
  const runExclusively = createExclusiveRunner();
  const syncStartedAt = model.getNextSequence();
  const counts = { request: 0, write: 0 };
  const errors: unknown[] = [];
  let pendingCount = 0;
  let persistentFault: RequestFaultName | undefined;

  function takeEvent({ isWrite }: LoggedRequest): RequestEvent | undefined {
    const indexes = { request: counts.request++, write: isWrite ? counts.write++ : null };
    return events.find(({ counter, index }) => indexes[counter] === index);
  }

  async function handleRequest(request: LoggedRequest): Promise<FetchResponse> {
    const event = takeEvent(request);
    if (counts.request > MAX_REQUEST_COUNT) {
      errors.push(new Error(`the sync exceeds MAX_REQUEST_COUNT ${MAX_REQUEST_COUNT}`));
      appProcess.kill();
    }
    if (event?.concurrentStep) {
      // The app first processes the responses that it has, so the step reads a settled screen.
      await setImmediate();
      if (appProcess.isAlive) await playStep(event.concurrentStep).catch((error) => errors.push(error));
    }
    if (!appProcess.isAlive) return REQUEST_FAULTS.loseRequest();

    const fault = persistentFault ?? event?.fault;
    if (PERSISTENT_FAULTS.includes(fault)) persistentFault = fault;
    return fault ? REQUEST_FAULTS[fault](world, request, phone) : deliverRequest(world, request);
  }

  return {
    async close() {
      do await setImmediate();
      while (pendingCount > 0);
      if (errors.length > 0) throw errors[0];
    },
    fetch(url, { signal: _signal, ...init }) {
      const [, modelName, rpcMethod] = /call_kw\/([^/]+)\/(\w+)$/.exec(url) ?? [];
      const isWrite = WRITE_METHOD_PATTERN.test(rpcMethod);
      const request = {
        userId,
        url,
        init,
        modelName,
        rpcMethod,
        isWrite,
        syncStartedAt,
        sentAt: model.getNextSequence(),
      };
      model.requests.push(request);
      pendingCount += 1;
      return runExclusively(() => handleRequest(request)).finally(() => (pendingCount -= 1));
    },
  };
}
