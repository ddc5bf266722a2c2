import { FAKE_ODOO_PORT } from '../routeDemoRequests';

const parameters = new URLSearchParams(window.location.search);

/** Settings from the query string of the preview's URL, as in `?camera=denied&fontScale=2`. */
export const previewParameters = {
  isCameraDenied: parameters.get('camera') === 'denied',
  fontScale: Number(parameters.get('fontScale') ?? 1),
  /** Each end-to-end test starts a fake server of its own. */
  odooPort: Number(parameters.get('odooPort') ?? FAKE_ODOO_PORT),
};
