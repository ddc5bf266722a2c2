import type { FakeOdooServer } from '../createFakeOdooServer';

export const NETWORK_MODE_LABELS = {
  normal: 'Working',
  dropRequests: 'Down: requests never arrive',
  dropResponses: 'Responses are lost after Odoo has saved',
  captivePortal: 'Captive portal',
  unavailable: 'Server busy (HTTP 503)',
};

export type NetworkMode = keyof typeof NETWORK_MODE_LABELS;

/** What the back-office page shows and changes. */
export interface BackOffice {
  odooServer: FakeOdooServer;
  networkMode: NetworkMode;
}
