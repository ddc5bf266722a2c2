import { ADAPTER_DEFINITIONS } from './adapterDefinitions';
import { downloadFile } from './client/downloadFile';
import type { GatewayContext } from './GatewayContext';
import { createAttachmentCollection, listDocuments } from './models/attachments';
import { listChoices } from './models/choices';
import { createNoteCollection, listMessages } from './models/messages';
import { countProducts, createSalesOrderRoute, listProducts } from './models/products';
import { createWorksheetRowCollection } from './models/worksheetRows';
import type { OdooGateway } from './OdooGateway';
import { parseDataUrl } from './orm/dataUrl';
import { findCreatedRecord } from './orm/loadRecords';

/** Returns the gateway for one sync run, with the adapter that the account's server profile selects. */
export function createOdooGateway(context: GatewayContext): OdooGateway {
  const { client } = context;
  const { taskModel } = context.account.serverProfile;
  const definition = ADAPTER_DEFINITIONS.find((candidate) => candidate.taskModel === taskModel);
  if (!definition) throw new RangeError(`taskModel ${taskModel} has no adapter`);

  return {
    ...definition.createAdapter(context),
    notes: createNoteCollection(context),
    attachments: createAttachmentCollection(context),
    getWorksheetRows: (field, worksheetServerId) => createWorksheetRowCollection(context, field, worksheetServerId),
    findCreatedRecord: (id) => findCreatedRecord(client, id),
    salesOrder: createSalesOrderRoute(context),
    listChoices: (field, limit) => listChoices(context, field, limit),
    listMessages: (taskIds) => listMessages(context, taskIds),
    listDocuments: (taskIds) => listDocuments(context, taskIds),
    downloadFile: async (source) => parseDataUrl(source)?.content ?? downloadFile(client, source),
    countProducts: () => countProducts(client),
    listProducts: (page) => listProducts(client, page),
  };
}
