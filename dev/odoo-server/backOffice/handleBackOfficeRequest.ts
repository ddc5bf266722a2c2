import { toByteArray } from 'base64-js';
import { deburr, snakeCase } from 'es-toolkit';

import { TECHNICIAN_USER_ID } from '../accounts';
import {
  createNotFoundResponse,
  createRedirectResponse,
  type HttpRequest,
  type HttpResponse,
} from '../http/HttpMessage';
import type { BackOffice, NetworkMode } from './BackOffice';
import { html } from './html';
import { renderOverviewPage } from './renderOverviewPage';
import { renderTaskPage } from './renderTaskPage';

type Form = Partial<Record<string, string>>;

/** Each handles one submitted form, and returns the id of the task to show next, if any. */
const FORM_HANDLERS: Record<string, (backOffice: BackOffice, form: Form) => number | void> = {
  setNetworkMode(backOffice, form) {
    backOffice.networkMode = form.networkMode as NetworkMode;
  },
  expireSessions: ({ odooServer }) => odooServer.expireSessions(),
  enableTotp: ({ odooServer }) => odooServer.office.enableTotp(TECHNICIAN_USER_ID),
  addTemplateField({ odooServer }, { templateId, label = '', type = '', isRequired }) {
    const name = `x_studio_${snakeCase(deburr(label)).replace(/\W/g, '_')}`;
    odooServer.office.addTemplateField(Number(templateId), { name, label, type, isRequired: Boolean(isRequired) });
  },
  createTask: ({ odooServer }) => odooServer.office.createTask({ name: 'New job' }),
  updateTask({ odooServer }, { taskId, name, stageName, description, ...form }) {
    odooServer.office.updateTask(Number(taskId), {
      name,
      stageName,
      description,
      customerId: Number(form.customerId) || null,
      userId: Number(form.userId) || null,
      plannedStart: form.plannedStart ? Date.parse(form.plannedStart) : null,
      plannedEnd: form.plannedEnd ? Date.parse(form.plannedEnd) : null,
    });
    return Number(taskId);
  },
  postMessage({ odooServer }, { taskId, text }) {
    odooServer.office.postMessage(Number(taskId), html`<p>${text}</p>`.source);
    return Number(taskId);
  },
  cancelTask: ({ odooServer }, { taskId }) => odooServer.office.cancelTask(Number(taskId)),
  deleteTask: ({ odooServer }, { taskId }) => odooServer.office.deleteTask(Number(taskId)),
};

export function handleBackOfficeRequest(backOffice: BackOffice, { method, url, body }: HttpRequest): HttpResponse {
  const { office } = backOffice.odooServer;
  const handleForm = FORM_HANDLERS[url.pathname.replace('/office/', '')];
  if (method === 'POST' && handleForm) {
    const taskId = handleForm(backOffice, Object.fromEntries(new URLSearchParams(body)));
    return createRedirectResponse(taskId ? `/office/task?taskId=${taskId}` : '/');
  }
  if (url.pathname === '/office/task') return renderTaskPage(office, Number(url.searchParams.get('taskId')));
  if (url.pathname === '/office/attachment') {
    const { mimetype, datas } = office.getRecord('ir.attachment', Number(url.searchParams.get('attachmentId')));
    return { status: 200, headers: { 'content-type': String(mimetype) }, body: toByteArray(String(datas)) };
  }
  return url.pathname === '/' ? renderOverviewPage(backOffice) : createNotFoundResponse();
}
