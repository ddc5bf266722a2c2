import { z } from 'zod';

import { convertHtmlToText } from '../../domain/html/convertHtmlToText';
import { convertTextToHtml } from '../../domain/html/convertTextToHtml';
import type { Message } from '../../domain/note';
import { createTaskId, type TaskId } from '../../domain/task';
import type { GatewayContext } from '../GatewayContext';
import { getTaskRecordId, getTaskRecordIds } from '../getTaskRecordId';
import { createRecordCollection } from '../orm/createRecordCollection';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import type { Domain } from '../orm/searchRecords';
import { allowEmpty, datetime, NAME_SPECIFICATION, namedRecord, optionalText } from '../orm/valueSchemas';
import type { RecordCollection } from '../ServerRecord';

const MODEL = 'mail.message';

const messageSchema = z.object({
  id: z.number(),
  res_id: z.number(),
  body: optionalText,
  date: datetime,
  author_id: allowEmpty(namedRecord),
  email_from: optionalText,
});

export function getMessageDomain(context: GatewayContext, taskIds: TaskId[]): Domain {
  return [
    ['model', '=', context.account.serverProfile.taskModel],
    ['res_id', 'in', getTaskRecordIds(context, taskIds)],
  ];
}

/** A message that is created directly, unlike one from `message_post`, notifies nobody. */
export function createNoteCollection(context: GatewayContext): RecordCollection {
  return createRecordCollection(context.client, {
    model: MODEL,
    recordSchema: messageSchema.pick({ body: true }),
    decodeValues: ({ body }) => ({ text: convertHtmlToText(body ?? '') }),
    encodeValues: ({ values }) => ({ body: convertTextToHtml(String(values.text ?? '')) }),
    getCreationCells: (task) => ({
      model: context.account.serverProfile.taskModel,
      res_id: getTaskRecordId(context, task.id),
      message_type: 'comment',
      'subtype_id/id': 'mail.mt_note',
    }),
    getTaskDomain: (taskId) => getMessageDomain(context, [taskId]),
  });
}

/** Lists what people wrote, without Odoo's own notifications. */
export async function listMessages(context: GatewayContext, taskIds: TaskId[]): Promise<Message[]> {
  if (taskIds.length === 0) return [];
  const { taskModel } = context.account.serverProfile;
  const domain: Domain = [...getMessageDomain(context, taskIds), ['message_type', 'in', ['comment', 'email']]];
  const specification = { res_id: {}, body: {}, date: {}, author_id: NAME_SPECIFICATION, email_from: {} };
  const search = { model: MODEL, domain, specification, order: 'id', htmlField: 'body' };
  const messages = await searchNestedRecords(context.client, search, messageSchema);
  // Odoo's client deletes a message by emptying its body.
  return messages.flatMap(({ id, body, ...message }) => {
    if (body === null) return [];
    const authorName = message.author_id?.name ?? message.email_from;
    return { id, taskId: createTaskId(taskModel, message.res_id), authorName, body, createdAt: message.date };
  });
}
