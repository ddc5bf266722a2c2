import { subMonths } from 'date-fns/subMonths';

import {
  deleteHistoryRange,
  listCommercialIds,
  pruneHistory,
  replaceEquipment,
  storeHistoryEntries,
} from '../../database/pull/pulledCustomerRecords';
import { getSetting, storeSetting } from '../../database/settings';
import type { HistoryEntry } from '../../domain/customer';
import { formatFieldValue } from '../../domain/formatFieldValue';
import { planHistoryCursors } from '../../domain/pullCursor';
import type { ServerHistoryEntry } from '../../odoo/OdooGateway';
import type { SyncRun } from '../SyncRun';
import { ignoreRejection } from './ignoreRejection';
import { pullPages } from './pullPages';

const HISTORY_MONTH_COUNT = 24;
const HISTORY_PAGE_SIZE = 500;
const MAX_SUMMARY_LENGTH = 1000;

export async function pullEquipment({ database, gateway }: SyncRun): Promise<void> {
  const equipment = await gateway.listEquipment(await listCommercialIds(database)).catch(ignoreRejection);
  await database.transaction().execute((transaction) => replaceEquipment(transaction, equipment ?? []));
}

export async function pullHistory(run: SyncRun, afterPage: () => Promise<void>): Promise<void> {
  const { clock, database, gateway, serverProfile } = run;
  const since = subMonths(clock.getTime(), HISTORY_MONTH_COUNT).getTime();
  const commercialIds = await listCommercialIds(database);
  const cursors = planHistoryCursors(
    await getSetting(database, 'historyCursors'),
    serverProfile.taskModel,
    commercialIds,
  );
  let recordCount = 0;
  run.reportProgress('history');

  await database.transaction().execute(async (transaction) => {
    await pruneHistory(transaction, commercialIds, since);
    await storeSetting(transaction, 'historyCursors', cursors);
  });

  for (const [index, cursor] of cursors.entries()) {
    await pullPages(database, {
      cursor,
      pageSize: HISTORY_PAGE_SIZE,
      readPage: (request) => gateway.listHistory(cursor.commercialIds, since, request),
      async storePage(transaction, { items, coveredRange, nextCursor }) {
        if (coveredRange) await deleteHistoryRange(transaction, cursor.commercialIds, coveredRange);
        await storeHistoryEntries(
          transaction,
          items.map((item) => summarizeEntry(run, item)),
        );
        cursors[index] = { ...cursor, ...nextCursor };
        await storeSetting(transaction, 'historyCursors', cursors);
      },
      async afterPage(entries) {
        recordCount += entries.length;
        run.reportProgress('history', { recordCount });
        await afterPage();
      },
    }).catch(ignoreRejection);
  }
  run.reportProgress('history', { isComplete: true });
}

function summarizeEntry(run: SyncRun, { answers, ...entry }: ServerHistoryEntry): HistoryEntry {
  const lines = answers.map(({ field, value }) => `${field.label}: ${formatFieldValue(field, value, run)}`);
  return { ...entry, summary: lines.join('\n').slice(0, MAX_SUMMARY_LENGTH) || null };
}
