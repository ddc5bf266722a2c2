import { fromByteArray } from 'base64-js';
import { z } from 'zod';

import type { TaskDocument } from '../../domain/attachment';
import type { StoredFile } from '../../domain/storedFile';
import { createTaskId, type TaskId } from '../../domain/task';
import { hasField, type GatewayContext } from '../GatewayContext';
import { getTaskRecordId, getTaskRecordIds } from '../getTaskRecordId';
import { createRecordCollection } from '../orm/createRecordCollection';
import { attachmentContentSchema, describeAttachmentContent } from '../orm/fileValues';
import { searchRecords, type Domain } from '../orm/searchRecords';
import { datetime, optionalText } from '../orm/valueSchemas';
import type { RecordCollection } from '../ServerRecord';

const MODEL = 'ir.attachment';

const attachmentSchema = attachmentContentSchema.extend({
  name: z.string(),
  description: optionalText,
  create_date: datetime,
});

function decodeAttachment(attachment: z.infer<typeof attachmentSchema>): Pick<TaskDocument, 'file' | 'caption'> {
  return {
    file: { ...describeAttachmentContent(attachment), fileName: attachment.name },
    caption: attachment.description,
  };
}

function getAttachmentDomain(context: GatewayContext, taskIds: TaskId[]): Domain {
  return [
    ['res_model', '=', context.account.serverProfile.taskModel],
    ['res_id', 'in', getTaskRecordIds(context, taskIds)],
  ];
}

export function createAttachmentCollection(context: GatewayContext): RecordCollection {
  // A server without `datas` takes base64 in `raw`. One that has it would store that text as the content.
  const contentField = hasField(context, MODEL, 'datas') ? 'datas' : 'raw';
  return createRecordCollection(context.client, {
    model: MODEL,
    recordSchema: attachmentSchema,
    decodeValues: decodeAttachment,
    async encodeValues({ taskId, changedValues }) {
      const { file, caption } = changedValues as { file?: StoredFile; caption?: string | null };
      return {
        ...(caption !== undefined && { description: caption ?? false }),
        ...(file && {
          name: file.fileName,
          mimetype: file.mimeType,
          [contentField]: fromByteArray(await context.readTaskFile(taskId, file)),
        }),
      };
    },
    getCreationCells: (task) => ({
      res_model: context.account.serverProfile.taskModel,
      res_id: getTaskRecordId(context, task.id),
    }),
    getTaskDomain: (taskId) => getAttachmentDomain(context, [taskId]),
  });
}

export async function listDocuments(context: GatewayContext, taskIds: TaskId[]): Promise<TaskDocument[]> {
  if (taskIds.length === 0) return [];
  const { taskModel } = context.account.serverProfile;
  // An attachment that is a link has no content.
  const domain: Domain = [...getAttachmentDomain(context, taskIds), ['file_size', '>', 0]];
  const attachments = await searchRecords(context.client, { model: MODEL, domain, order: 'id' }, attachmentSchema);
  return attachments.map((attachment) => ({
    ...decodeAttachment(attachment),
    id: attachment.id,
    taskId: createTaskId(taskModel, attachment.res_id),
    createdAt: attachment.create_date,
  }));
}
