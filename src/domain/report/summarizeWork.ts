import { compact } from 'es-toolkit';

import { createFormatter } from '../createFormatter';
import { formatAddress } from '../formatAddress';
import { formatTrackingNumbers, getPartLineName, type PartLine } from '../partLine';
import type { Timestamp } from '../time';
import { convertToHours, sumHours, type TimeEntry } from '../timeEntry';
import type { Localization } from '../translate';
import { summarizeAnswers } from './summarizeAnswers';
import type { TaskWork } from './taskWork';
import type { SummaryLine, WorkSummary } from './workSummary';

export function summarizeWork(work: TaskWork, preparedAt: Timestamp, localization: Localization): WorkSummary {
  const { translate } = localization;
  const { task, customer, technicianName, timeEntries, partLines, worksheet } = work;
  const summarizePartLines = (kind: PartLine['kind']): SummaryLine[] =>
    partLines.filter((line) => line.kind === kind).map((line) => summarizePartLine(line, localization));

  return {
    taskName: task.name,
    preparedAt,
    headerLines: [
      { label: translate('signing:summary.customer'), value: customer?.name ?? '' },
      { label: translate('signing:summary.address'), value: customer ? formatAddress(customer) : '' },
      { label: translate('signing:summary.technician'), value: technicianName },
    ].filter((line) => line.value !== ''),
    sections: [
      { title: translate('signing:summary.hours'), lines: summarizeTime(timeEntries, preparedAt, localization) },
      { title: translate('signing:summary.parts'), lines: summarizePartLines('part') },
      { title: translate('signing:summary.equipment'), lines: summarizePartLines('equipment') },
      ...summarizeAnswers(worksheet, localization),
    ].filter((section) => section.lines.length > 0),
  };
}

function summarizeTime(entries: TimeEntry[], time: Timestamp, { locale, translate }: Localization): SummaryLine[] {
  const formatter = createFormatter(locale);
  const formatHours = (hours: number): string => `${formatter.formatHours(hours)} ${translate('common:hourUnit')}`;
  const countedEntries = entries.map((entry) => ({ ...entry, hours: getHoursUntil(entry, time) }));

  const lines = countedEntries.map(({ id, date, hours, description, isTravel, isRunning }) => ({
    entityIds: [id],
    label: translate(isTravel ? 'signing:summary.travel' : 'signing:summary.work', {
      date: formatter.formatDate(date),
    }),
    detail: compact([description, isRunning && translate('signing:summary.timerRunning')]).join('\n'),
    value: formatHours(hours),
  }));
  const total = formatHours(sumHours(countedEntries));
  return [...lines, { label: translate('signing:summary.total'), value: total, isTotal: true }];
}

function getHoursUntil({ hours, isRunning, startedAt }: TimeEntry, time: Timestamp): number {
  return isRunning && startedAt !== null ? convertToHours(Math.max(0, time - startedAt)) : hours;
}

function summarizePartLine(line: PartLine, { locale, translate }: Localization): SummaryLine {
  return {
    entityIds: compact([line.id, line.noteId]),
    label: getPartLineName(line),
    detail: formatTrackingNumbers(line, translate).join(', '),
    value: line.kind === 'part' ? `× ${createFormatter(locale).formatNumber(line.quantity)}` : '',
  };
}
