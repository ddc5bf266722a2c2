import { format } from 'date-fns/format';
import { round, sortBy, sumBy } from 'es-toolkit';

import { TECHNICIAN_USER_ID } from '../accounts';
import type { HttpResponse } from '../http/HttpMessage';
import type { TaskState } from '../office/FieldServiceVariant';
import type { Office } from '../office/Office';
import { NETWORK_MODE_LABELS, type BackOffice } from './BackOffice';
import { html, renderOptions, type Markup } from './html';
import { renderPage } from './renderPage';

const FIELD_TYPE_LABELS = { char: 'Text', text: 'Long text', float: 'Number', boolean: 'Checkbox', date: 'Date' };
const COLUMN_TITLES = ['Planned', 'Job', 'Customer', 'Technician', 'Status', 'Hours', 'Sheet', 'Files', 'Notes'];

function renderTaskRow(office: Office, task: TaskState): Markup {
  const hours = sumBy(office.listTimeEntries(task.id), (entry) => Number(entry.unit_amount));
  const cells = [
    task.plannedStart && format(task.plannedStart, 'EEE d MMM yyyy, HH:mm'),
    html`<a href="/office/task?taskId=${task.id}">${task.name}</a>`,
    task.customerId && office.getRecord('res.partner', task.customerId).name,
    task.userId && office.getRecord('res.users', task.userId).name,
    task.status,
    hours > 0 && round(hours, 2),
    task.signature ? 'signed' : office.listWorksheets(task.id).length > 0 && 'filled in',
    office.listAttachments(task.id).length || '',
    office.listNotes(task.id).length || '',
  ];
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

function renderServerForms({ odooServer, networkMode }: BackOffice): Markup {
  const hasTotp = Boolean(odooServer.office.getRecord('res.users', TECHNICIAN_USER_ID).totp_secret);
  return html`<form method="post" action="/office/setNetworkMode">
      <label
        >Network
        <select name="networkMode">
          ${renderOptions(Object.entries(NETWORK_MODE_LABELS), networkMode)}
        </select></label
      >
      <button>Apply</button>
    </form>
    <form method="post">
      <button formaction="/office/expireSessions">Expire the Odoo session</button>
      ${
        hasTotp
          ? `Two-factor code: ${odooServer.getTotpCode(TECHNICIAN_USER_ID)}`
          : html`<button formaction="/office/enableTotp">Turn on two-factor sign-in</button>`
      }
    </form>`;
}

function renderTemplateFieldForm(office: Office): Markup {
  const templateOptions = renderOptions(office.listRecords('worksheet.template').map(({ id, name }) => [id, name]));
  return html`<form method="post" action="/office/addTemplateField">
    <label
      >Job sheet
      <select name="templateId">
        ${templateOptions}
      </select></label
    >
    <label>Label <input name="label" required /></label>
    <label
      >Type
      <select name="type">
        ${renderOptions(Object.entries(FIELD_TYPE_LABELS))}
      </select></label
    >
    <label>Required <input type="checkbox" name="isRequired" /></label>
    <button>Add field</button>
  </form>`;
}

export function renderOverviewPage(backOffice: BackOffice): HttpResponse {
  const { office, credentials } = backOffice.odooServer;
  const tasks = sortBy(office.listTasks(), [(task) => -(task.plannedStart ?? Infinity)]);
  return renderPage(
    'Back office',
    html`<p>
        A fake Odoo with sample data. In the app, tap Try demo, or sign in to ${credentials.serverUrl} as
        <b>${credentials.login}</b> with the password <b>${credentials.password}</b>. Reload this page to see what has
        arrived.
      </p>
      <h2>Server</h2>
      ${renderServerForms(backOffice)}
      <h2>Job sheets</h2>
      ${renderTemplateFieldForm(office)}
      <h2>Jobs</h2>
      <form method="post" action="/office/createTask"><button>New job</button></form>
      <table>
        <tr>
          ${COLUMN_TITLES.map((title) => html`<th>${title}</th>`)}
        </tr>
        ${tasks.map((task) => renderTaskRow(office, task))}
      </table>`,
  );
}
