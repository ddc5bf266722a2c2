import { lightFormat } from 'date-fns/lightFormat';

import type { HttpResponse } from '../http/HttpMessage';
import { STAGE_NAMES } from '../modules/taskFieldService';
import type { TaskState } from '../office/FieldServiceVariant';
import type { Office } from '../office/Office';
import type { StoredRecord } from '../orm/Model';
import { html, renderOptions, type Markup } from './html';
import { renderPage } from './renderPage';

const MAX_ANSWER_LENGTH = 300;

function renderDatetimeInput(name: string, timestamp: number | null): Markup {
  const value = timestamp && lightFormat(timestamp, "yyyy-MM-dd'T'HH:mm");
  return html`<input type="datetime-local" name="${name}" value="${value}" />`;
}

function renderRecordSelect(name: string, records: StoredRecord[], selectedId: number | null): Markup {
  const options = renderOptions(
    records.map((record) => [record.id, record.name]),
    selectedId,
  );
  return html`<select name="${name}">
    <option></option>
    ${options}
  </select>`;
}

function renderTaskForm(office: Office, task: TaskState): Markup {
  const stageOptions = renderOptions(
    STAGE_NAMES.map((name) => [name, name]),
    task.stageName,
  );
  return html`<form method="post" action="/office/updateTask">
    <input type="hidden" name="taskId" value="${task.id}" />
    <label>Title <input name="name" value="${task.name}" required /></label>
    <label>Customer ${renderRecordSelect('customerId', office.listRecords('res.partner'), task.customerId)}</label>
    <label>Technician ${renderRecordSelect('userId', office.listRecords('res.users'), task.userId)}</label>
    <label>Start ${renderDatetimeInput('plannedStart', task.plannedStart)}</label>
    <label>End ${renderDatetimeInput('plannedEnd', task.plannedEnd)}</label>
    <label
      >Stage
      <select name="stageName">
        ${stageOptions}
      </select></label
    >
    <label>Description (HTML) <textarea name="description" rows="4" cols="100">${task.description}</textarea></label>
    <div>
      <button>Save</button>
      <button formaction="/office/cancelTask">Cancel the job</button>
      <button formaction="/office/deleteTask">Delete the job</button>
    </div>
  </form>`;
}

function renderList(title: string, items: unknown[]): Markup {
  const content =
    items.length === 0
      ? html`<p>None.</p>`
      : html`<ul>
          ${items.map((item) => html`<li>${item}</li>`)}
        </ul>`;
  return html`<h2>${title}</h2>
    ${content}`;
}

function renderAnswer(label: string, value: unknown): Markup {
  const text = String(value);
  const isBase64Image = text.startsWith('iVBORw') || text.startsWith('/9j/');
  return html`${label}:
  ${isBase64Image ? html`<img alt="" src="data:image/*;base64,${text}" />` : text.slice(0, MAX_ANSWER_LENGTH)}`;
}

function renderAttachment({ id, name, description, mimetype, file_size }: StoredRecord): Markup {
  const url = `/office/attachment?attachmentId=${id}`;
  const preview = String(mimetype).startsWith('image/') && html`<img alt="" src="${url}" />`;
  return html`<a href="${url}">${name}</a> (${file_size} bytes) ${description} ${preview}`;
}

export function renderTaskPage(office: Office, taskId: number): HttpResponse {
  const task = office.getTask(taskId);
  const timeEntries = office
    .listTimeEntries(taskId)
    .map((entry) => `${entry.date}: ${entry.unit_amount} h, ${entry.name}`);
  const answers = office
    .listWorksheets(taskId)
    .flatMap((worksheet) => Object.entries(worksheet))
    .filter(([name, value]) => name.startsWith('x_') && name !== 'x_project_task_id' && value)
    .map(([name, value]) => renderAnswer(name, value));
  const parts = office
    .listOrderLines(taskId)
    .map((line) => `${line.product_uom_qty} × ${office.getRecord('product.product', Number(line.product_id)).name}`);
  return renderPage(
    `${task.name} (${task.status})`,
    html`<p><a href="/">All jobs</a></p>
      ${renderTaskForm(office, task)}
      ${[
        renderList('Time', timeEntries),
        renderList('Job sheet', answers),
        renderList('Signature', task.signature ? [renderAnswer(`Signed by ${task.signerName}`, task.signature)] : []),
        renderList('Sales order', parts),
        renderList('Files', office.listAttachments(taskId).map(renderAttachment)),
        renderList(
          'Notes',
          office.listNotes(taskId).map((note) => ({ source: note.body })),
        ),
      ]}
      <form method="post" action="/office/postMessage">
        <input type="hidden" name="taskId" value="${task.id}" />
        <label>Note for the technician <input name="text" size="60" required /></label>
        <button>Add note</button>
      </form>`,
  );
}
