import { isEqual } from 'es-toolkit';

import type { StoredFile } from '../storedFile';
import type { Timestamp } from '../time';

export interface SummaryLine {
  label: string;
  /** A second line under the label. */
  detail?: string;
  value: string;
  /** The image, signature or file that `value` names. */
  file?: StoredFile;
  /** The local UUIDs of the records that carry the line to the server. Absent for an answer. */
  entityIds?: string[];
  isTotal?: boolean;
}

export interface SummarySection {
  title: string;
  lines: SummaryLine[];
}

/** The work on one task as formatted text. The sign-off screen, the service report and the export all show it. */
export interface WorkSummary {
  taskName: string;
  /** The time up to which a running timer is counted. */
  preparedAt: Timestamp;
  /** The customer, the address and the technician. */
  headerLines: SummaryLine[];
  sections: SummarySection[];
}

/** Compares what a reader sees. A sync also changes `entityIds` and the description of a `file`. */
export function haveSameContent(first: WorkSummary, second: WorkSummary): boolean {
  return isEqual(listContent(first), listContent(second));
}

function listContent({ taskName, headerLines, sections }: WorkSummary): string[] {
  return [{ title: taskName, lines: headerLines }, ...sections].flatMap(({ title, lines }) => [
    title,
    ...lines.flatMap(({ label, detail = '', value, file }) => [label, detail, file?.checksum ?? value]),
  ]);
}
