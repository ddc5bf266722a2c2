import type { Attachment } from '../attachment';
import { createFormatter } from '../createFormatter';
import { PHOTO_TAGS } from '../photo';
import type { StoredFile } from '../storedFile';
import type { Localization } from '../translate';
import type { Signature } from '../worksheet/worksheet';
import type { WorkSummary } from './workSummary';

export interface ReportPhoto {
  file: StoredFile;
  label: string;
  caption: string | null;
}

export interface ReportSignature {
  title: string;
  statement: string;
  file: StoredFile;
  dateText: string;
}

/** Every text and file of one task in a service report or an export. */
export interface TaskReport {
  title: string;
  summary: WorkSummary;
  photoTitle: string;
  photos: ReportPhoto[];
  signature: ReportSignature | null;
}

interface ReportSource extends Pick<TaskReport, 'title' | 'summary'> {
  attachments: Attachment[];
  /** It confirms `summary`, so it must have been given for exactly that content. */
  signature: Pick<Signature, 'file' | 'signedAt'> | null;
}

export function createTaskReport(source: ReportSource, { locale, translate }: Localization): TaskReport {
  const { title, summary, attachments, signature } = source;
  return {
    title,
    summary,
    photoTitle: translate('photos:title'),
    photos: PHOTO_TAGS.flatMap((tag) =>
      attachments
        .filter(({ kind }) => kind === tag)
        .map(({ file, caption }) => ({ file, caption, label: translate(`photos:tags.${tag}`) })),
    ),
    signature: signature && {
      title: translate('signing:customerSignature'),
      statement: translate('signing:statement'),
      file: signature.file,
      dateText: createFormatter(locale).formatDateTime(signature.signedAt),
    },
  };
}

/** Lists the files that `report` shows, the most important first. */
export function listReportFiles({ signature, summary, photos }: TaskReport): StoredFile[] {
  const lines = summary.sections.flatMap((section) => section.lines);
  return [signature, ...lines, ...photos].flatMap((item) => item?.file ?? []);
}
