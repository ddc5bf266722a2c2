import { sumBy } from 'es-toolkit';

import { getServerValue } from '../model/commits';
import type { Commit, Edit, Value } from '../model/ReferenceModel';

/** Returns the usage that a part note states: a quantity, or that the code is equipment. */
function parseUsage(text: string): Value {
  return text.startsWith('Equipment') ? 'equipment' : Number(/: ([\d.]+) ×/.exec(text)?.[1] ?? 0);
}

function parseOrderedQuantity(text: string): number {
  return Number(/the sales order: ([\d.]+)/.exec(text)?.[1] ?? 0);
}

/** Whether a person in the office who reads the sales order and the notes learns exactly `usage`. */
export function isUsageReported(
  commit: Commit,
  { key, taskId, userId, value: usage }: Pick<Edit, 'key' | 'taskId' | 'userId' | 'value'>,
): boolean {
  const [code] = key.split(' ');
  const orderedQuantity = getServerValue(commit, { key, field: 'technicianQuantity' }) ?? 0;
  const texts = commit.records
    .filter((record) => record.kind === 'note' && record.taskId === taskId && record.origin.creatorId === userId)
    .map((note) => String(note.values.text))
    .filter((text) => text.includes(code));
  const statedUsages = texts.map(parseUsage).filter((statedUsage) => statedUsage !== 0);
  const isOrderInDoubt = texts.some((text) => text.includes('Please check its quantity'));
  const unexplainedQuantity = orderedQuantity - sumBy(texts, parseOrderedQuantity);

  if (statedUsages.length === 0) return isOrderInDoubt ? usage <= orderedQuantity : usage === unexplainedQuantity;
  return statedUsages.length === 1 && statedUsages[0] === usage && (isOrderInDoubt || unexplainedQuantity === 0);
}
