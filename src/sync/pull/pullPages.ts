import type { Database } from '../../database/Database';
import { advanceCursor, type PullCursor } from '../../domain/pullCursor';
import type { Page, PageRequest } from '../../odoo/OdooGateway';
import { settleAll } from '../settleAll';

export interface PulledPage<Item> {
  items: Item[];
  /** In a full pass, the ids that the page covers: any other stored record among them is gone from the server. */
  coveredRange: { afterId: number; lastId: number | null } | null;
  /** To be stored with the items, so that an interrupted pass resumes here. */
  nextCursor: PullCursor;
}

interface PagedPull<Item> {
  cursor: PullCursor;
  pageSize: number;
  readPage(request: PageRequest): Promise<Page<Item>>;
  storePage(transaction: Database, page: PulledPage<Item>): Promise<void>;
  afterPage(items: Item[]): Promise<void>;
}

/** Finishes one pass. It reads a page while it stores the previous one, so at most two are in memory. */
export async function pullPages<Item>(database: Database, pull: PagedPull<Item>): Promise<void> {
  const { changedSince } = pull.cursor;
  const readPageAfter = (afterId: number | null): Promise<Page<Item>> | null =>
    afterId === null ? null : pull.readPage({ afterId, changedSince, limit: pull.pageSize });

  let cursor = pull.cursor;
  let page = await readPageAfter(cursor.afterId);
  while (page) {
    const pulledPage = {
      items: page.items,
      coveredRange: changedSince === null ? { afterId: cursor.afterId, lastId: page.nextAfterId } : null,
      nextCursor: advanceCursor(cursor, page),
    };
    [page] = await settleAll([
      readPageAfter(page.nextAfterId),
      database.transaction().execute((transaction) => pull.storePage(transaction, pulledPage)),
    ]);
    cursor = pulledPage.nextCursor;
    await pull.afterPage(pulledPage.items);
  }
}
