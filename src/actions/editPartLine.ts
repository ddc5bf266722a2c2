import { changePartLine, getPartLine } from '../database/partLines';
import { isQuantityValid, roundQuantity, type PartLine, type PartLineValues } from '../domain/partLine';
import type { ActionContext } from './ActionContext';

type EditPartLineResult = { outcome: 'saved' | 'invalidQuantity' };

export async function editPartLine(
  { database }: ActionContext,
  { id }: Pick<PartLine, 'id'>,
  changes: Partial<PartLineValues>,
): Promise<EditPartLineResult> {
  if (changes.quantity !== undefined && !isQuantityValid(changes.quantity)) return { outcome: 'invalidQuantity' };
  await database.transaction().execute((transaction) => changePartLine(transaction, id, changes));
  return { outcome: 'saved' };
}

/** Adds `increment` to the stored quantity, so that quick taps all count before the screen shows the first. */
export async function incrementQuantity(
  { database }: ActionContext,
  { id }: Pick<PartLine, 'id'>,
  increment: number,
): Promise<EditPartLineResult> {
  return database.transaction().execute(async (transaction) => {
    const quantity = roundQuantity((await getPartLine(transaction, id)).quantity + increment);
    if (!isQuantityValid(quantity)) return { outcome: 'invalidQuantity' };
    await changePartLine(transaction, id, { quantity });
    return { outcome: 'saved' };
  });
}
