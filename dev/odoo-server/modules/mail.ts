import { escape } from 'es-toolkit';

import { isDocumentAllowed } from '../orm/access';
import type { Environment } from '../orm/Environment';
import { ALL_OPERATIONS, defineMethod, type Method, type ModelDefinition } from '../orm/Model';
import { addModels, getRecord } from '../orm/registry';
import { createRecord } from '../orm/writeRecords';
import { createModuleRecord, defineReferenceModel } from './base';

const MESSAGE_TYPES = ['email', 'comment', 'email_outgoing', 'notification', 'auto_comment', 'user_notification'];

const MESSAGE: ModelDefinition = {
  name: 'mail.message',
  label: 'Message',
  userOperations: ALL_OPERATIONS,
  order: 'id desc',
  fields: {
    model: { type: 'char', string: 'Related Document Model' },
    res_id: { type: 'integer', string: 'Related Document ID' },
    body: { type: 'html', string: 'Contents', getDefault: () => '' },
    date: { type: 'datetime', string: 'Date', getDefault: (environment) => environment.startDatetime },
    message_type: {
      type: 'selection',
      string: 'Type',
      selection: MESSAGE_TYPES.map((key) => [key, key]),
      getDefault: () => 'comment',
    },
    subtype_id: { type: 'many2one', string: 'Subtype', relation: 'mail.message.subtype' },
    email_from: { type: 'char', string: 'From' },
    author_id: {
      type: 'many2one',
      string: 'Author',
      relation: 'res.partner',
      getDefault: (environment) => getRecord(environment, 'res.users', environment.userId).partner_id,
    },
    notified_partner_ids: { type: 'many2many', string: 'Notified Partners', relation: 'res.partner' },
  },
  isAllowed: (environment, message) => isDocumentAllowed(environment, message.model, message.res_id),
};

/** The methods of a model that inherits `mail.thread`. */
export const THREAD_METHODS: Record<string, Method> = {
  message_post: defineMethod<{ ids: number[]; body: string; message_type?: string; subtype_xmlid?: string }>(
    ['ids', 'body', 'message_type', 'subtype_xmlid'],
    (environment, model, { ids, body, message_type = 'notification', subtype_xmlid = 'mail.mt_note' }) => {
      const subtype_id = environment.registry.externalIds.get(subtype_xmlid)?.id;
      return ids.map((res_id) =>
        createRecord(environment, 'mail.message', { model, res_id, body: escape(body), message_type, subtype_id }),
      );
    },
  ),
};

export function installMail(environment: Environment): void {
  const subtypeFields = { internal: { type: 'boolean', string: 'Internal Only' } } as const;
  addModels(environment, MESSAGE, defineReferenceModel('mail.message.subtype', 'Message subtype', subtypeFields));
  createModuleRecord(environment, 'mail.mt_comment', 'mail.message.subtype', { name: 'Discussions' });
  createModuleRecord(environment, 'mail.mt_note', 'mail.message.subtype', { name: 'Note', internal: true });
}
