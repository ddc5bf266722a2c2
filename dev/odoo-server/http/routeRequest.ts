import { toByteArray } from 'base64-js';

import { runTransaction } from '../orm/Environment';
import type { Domain } from '../orm/Model';
import { searchRecords } from '../orm/searchRecords';
import { handleRpcRequest } from './handleRpcRequest';
import { handleTotpRequest } from './handleTotpRequest';
import { createHtmlResponse, createNotFoundResponse, type HttpRequest, type HttpResponse } from './HttpMessage';
import type { RequestContext } from './RequestContext';

/** `segments` is an attachment's id, or the model, the record id and the name of a binary field. */
function getAttachmentDomain([modelOrId, recordId, fieldName]: string[]): Domain {
  if (/^\d/.test(String(modelOrId))) return [['id', '=', parseInt(String(modelOrId), 10)]];
  return [
    ['res_model', '=', modelOrId],
    ['res_id', '=', Number(recordId)],
    ['res_field', '=', fieldName],
  ];
}

function handleContentRequest({ registry, session }: RequestContext, { url }: HttpRequest): HttpResponse {
  if (session.userId === null) return createNotFoundResponse();
  const domain = getAttachmentDomain(url.pathname.split('/').slice(3));
  const [attachment] = runTransaction(registry, session.userId, (environment) =>
    searchRecords(environment, 'ir.attachment', { domain }),
  );
  if (!attachment) return createNotFoundResponse();
  return {
    status: 200,
    headers: { 'content-type': String(attachment.mimetype), etag: `"${attachment.checksum}"` },
    body: toByteArray(String(attachment.datas || attachment.raw || '')),
  };
}

export function routeRequest(context: RequestContext, request: HttpRequest): HttpResponse {
  const { pathname } = request.url;
  if (pathname === '/web/login/totp') return handleTotpRequest(context, request);
  if (request.method === 'POST') return handleRpcRequest(context, request);
  if (pathname === '/web/login') return createHtmlResponse(200, '<title>Odoo</title>');
  return /^\/web\/(content|image)\//.test(pathname) ? handleContentRequest(context, request) : createNotFoundResponse();
}
