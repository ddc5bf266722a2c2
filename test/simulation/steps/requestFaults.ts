import type { FetchResponse } from '../../../src/platform/Fetch';
import type { LoggedRequest } from '../model/ReferenceModel';
import type { Phone, World } from '../world/World';
import { deliverRequest } from './deliverRequest';

type RequestFault = (world: World, request: LoggedRequest, phone: Phone) => Promise<FetchResponse>;

const VALIDATION_ERROR_BODY = JSON.stringify({
  jsonrpc: '2.0',
  error: {
    code: 200,
    message: 'Odoo Server Error',
    data: { name: 'odoo.exceptions.ValidationError', message: 'Refused' },
  },
});

function createResponse(status: number, contentType = 'text/html', text = '<html></html>'): FetchResponse {
  return {
    status,
    headers: new Headers({ 'content-type': contentType }),
    text: async () => text,
    arrayBuffer: async () => new TextEncoder().encode(text).buffer,
  };
}

async function failRequest(): Promise<never> {
  throw new TypeError('Network request failed');
}

const killProcess: RequestFault = (_world, _request, phone) => {
  phone.appProcess.kill();
  return failRequest();
};

function deliverBefore(fault: RequestFault): RequestFault {
  return async (world, request, phone) => {
    await deliverRequest(world, request);
    return fault(world, request, phone);
  };
}

function restrictToWrites(fault: RequestFault): RequestFault {
  return (world, request, phone) => (request.isWrite ? fault : deliverRequest)(world, request, phone);
}

/** Odoo reports success and stores no content, as it does for `datas` from saas-19.3. */
const storeEmptyFile: RequestFault = (world, request) => {
  if (request.modelName === 'ir.attachment' && request.rpcMethod === 'load') {
    const body = JSON.parse(request.init.body);
    const [columns, rows] = body.params.args;
    for (const row of rows) row[columns.findIndex((column) => column === 'datas' || column === 'raw')] = '';
    request.init.body = JSON.stringify(body);
  }
  return deliverRequest(world, request);
};

export const REQUEST_FAULTS = {
  loseRequest: failRequest,
  loseResponse: deliverBefore(failRequest),
  commitLate(_world, request) {
    request.isLate = true;
    return failRequest();
  },
  killBeforeCommit: killProcess,
  killAfterCommit: deliverBefore(killProcess),
  killBeforeLateCommit(world, request, phone) {
    request.isLate = true;
    return killProcess(world, request, phone);
  },
  goOffline: failRequest,
  enterCaptivePortal: async () => createResponse(200),
  respond429: async () => createResponse(429),
  respond503: async () => createResponse(503),
  respond504AfterCommit: deliverBefore(async () => createResponse(504)),
  truncateResponse: deliverBefore(async () => createResponse(200, 'application/json', '{"jsonrpc":"2.0","res')),
  respond413: restrictToWrites(async () => createResponse(413)),
  rejectWrite: restrictToWrites(async () => createResponse(200, 'application/json', VALIDATION_ERROR_BODY)),
  storeEmptyFile,
} satisfies Record<string, RequestFault>;

export type RequestFaultName = keyof typeof REQUEST_FAULTS;

/** These also apply to every later request of the sync. */
export const PERSISTENT_FAULTS: RequestFaultName[] = ['goOffline', 'enterCaptivePortal'];
