import { formatFieldValue } from '../formatFieldValue';
import { isStoredFile } from '../storedFile';
import type { Localization } from '../translate';
import type { Answer } from '../worksheet/evaluateField';
import { listVisibleAnswers, type WorksheetState } from '../worksheet/worksheetState';
import type { SummaryLine, SummarySection } from './workSummary';

/** Groups the visible answers by section, in view order. A section without a title takes the template's name. */
export function summarizeAnswers(worksheet: WorksheetState, localization: Localization): SummarySection[] {
  const sections: SummarySection[] = [];
  for (const answer of listVisibleAnswers(worksheet)) {
    const title = answer.sectionTitle ?? worksheet.template?.name ?? '';
    const lines =
      answer.field.type === 'one2many' ? summarizeRows(answer, localization) : [summarizeAnswer(answer, localization)];
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.lines.push(...lines);
    else sections.push({ title, lines });
  }
  return sections;
}

function summarizeAnswer({ field, value }: Answer, localization: Localization): SummaryLine {
  const file = isStoredFile(value) ? value : undefined;
  return { label: field.label, value: formatFieldValue(field, value, localization), file };
}

function summarizeRows({ field, rows }: Answer, localization: Localization): SummaryLine[] {
  return rows.map(({ cells }, index) => ({
    label: `${field.label} ${index + 1}`,
    value: cells
      .filter((cell) => cell.field.isWritable)
      .map((cell) => summarizeAnswer(cell, localization))
      .filter(({ value }) => value !== '')
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n'),
  }));
}
