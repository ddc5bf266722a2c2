import { difference, intersection, partition } from 'es-toolkit';

import { DAY_MS, MINUTE_MS, type Timestamp } from './time';

/** `write_date` is the start of a transaction, so a record can appear with a time that a cursor has passed. */
const CURSOR_OVERLAP_MS = 15 * MINUTE_MS;
const RECONCILIATION_INTERVAL_MS = 7 * DAY_MS;

/** The position of a paged pull. One pass reads, in id order, every record or those that changed. */
export interface PullCursor {
  /** 0 between passes. */
  afterId: number;
  /** In server time. `null` for a full pass, which also finds the deleted records. */
  changedSince: Timestamp | null;
  /** The server time of the first page. `null` between passes. */
  passStartedAt: Timestamp | null;
  /** The server time at which the last full pass started. */
  reconciledAt: Timestamp;
}

/** The cursor over the history of the customers whose first pass started together. */
export interface HistoryCursor extends PullCursor {
  taskModel: string;
  commercialIds: number[];
}

export const INITIAL_CURSOR: PullCursor = { afterId: 0, changedSince: null, passStartedAt: null, reconciledAt: 0 };

/** Returns the cursor after `page`. The next pass is a full one once `RECONCILIATION_INTERVAL_MS` has passed. */
export function advanceCursor(
  cursor: PullCursor,
  page: { nextAfterId: number | null; serverTime: Timestamp },
): PullCursor {
  const passStartedAt = cursor.passStartedAt ?? page.serverTime;
  if (page.nextAfterId !== null) return { ...cursor, afterId: page.nextAfterId, passStartedAt };

  const reconciledAt = cursor.changedSince === null ? passStartedAt : cursor.reconciledAt;
  if (passStartedAt - reconciledAt >= RECONCILIATION_INTERVAL_MS) return INITIAL_CURSOR;
  return { ...INITIAL_CURSOR, changedSince: passStartedAt - CURSOR_OVERLAP_MS, reconciledAt };
}

/**
 * Returns cursors that cover each of `commercialIds` once: the interrupted passes, one for the customers that are up to
 * date, and a full pass for the rest.
 */
export function planHistoryCursors(
  storedCursors: HistoryCursor[],
  taskModel: string,
  commercialIds: number[],
): HistoryCursor[] {
  const validCursors = storedCursors
    .map((cursor) => ({ ...cursor, commercialIds: intersection(cursor.commercialIds, commercialIds) }))
    .filter((cursor) => cursor.taskModel === taskModel && cursor.commercialIds.length > 0);
  const [interruptedCursors, idleCursors] = partition(validCursors, ({ afterId }) => afterId > 0);
  const incrementalCursors = idleCursors.filter(({ changedSince }) => changedSince !== null);

  const cursors = [...interruptedCursors];
  if (incrementalCursors.length > 0) {
    cursors.push({
      ...INITIAL_CURSOR,
      taskModel,
      commercialIds: incrementalCursors.flatMap((cursor) => cursor.commercialIds),
      changedSince: Math.min(...incrementalCursors.flatMap(({ changedSince }) => changedSince ?? [])),
      reconciledAt: Math.min(...incrementalCursors.map(({ reconciledAt }) => reconciledAt)),
    });
  }
  const uncoveredIds = difference(
    commercialIds,
    cursors.flatMap((cursor) => cursor.commercialIds),
  );
  if (uncoveredIds.length > 0) cursors.push({ ...INITIAL_CURSOR, taskModel, commercialIds: uncoveredIds });
  return cursors;
}
