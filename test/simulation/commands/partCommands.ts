import { scanCode } from '../../../src/actions/addPartLine';
import { editPartLine } from '../../../src/actions/editPartLine';
import { removePartLine } from '../../../src/actions/removePartLine';
import { findEquipment } from '../../../src/database/equipment';
import { getPartLineName, type PartLine, type PartLineValues } from '../../../src/domain/partLine';
import { endEdits, recordEdits } from '../model/edits';
import type { Value } from '../model/ReferenceModel';
import { getPartIdentity } from '../model/values';
import { selectItem } from '../selectItem';
import { EQUIPMENT_CODE, listProductCodes } from '../world/company';
import type { Technician, TechnicianCommand } from './TechnicianCommand';

export function getPartCode(line: PartLine): string {
  return /\w+-\w+/.exec(getPartLineName(line))[0];
}

/** What the office has to learn about a code: the quantity to bill, or that it is equipment. */
export function getUsage(line: Pick<PartLineValues, 'kind' | 'quantity'> | undefined): Value {
  return line?.kind === 'equipment' ? 'equipment' : (line?.quantity ?? 0);
}

export function recordUsage(technician: Technician, code: string, usage: Value): void {
  const identity = getPartIdentity(technician.taskId, code);
  if (!technician.model.abandonedPartKeys.has(identity.key)) recordEdits(technician, identity, { usage });
  else endEdits(technician, identity.key);
}

export function abandonPart(technician: Technician, key: string): void {
  technician.model.abandonedPartKeys.add(key);
  endEdits(technician, key);
}

export const PART_COMMANDS = {
  async scanCode(technician) {
    const { context, itemIndex, login, partLines, taskId } = technician;
    const code = selectItem([...listProductCodes(login), `unlisted-${login}`, EQUIPMENT_CODE], itemIndex);
    // The phone drops a customer's equipment with the last task there.
    if (code === EQUIPMENT_CODE && !(await findEquipment(context.database, taskId, code))) return;
    const line = partLines.find((candidate) => getPartCode(candidate) === code);
    if ((await scanCode(context, taskId, code)).outcome !== 'added') return;
    recordUsage(technician, code, code === EQUIPMENT_CODE ? 'equipment' : (line?.quantity ?? 0) + 1);
  },

  async editPart(technician) {
    const { context, itemIndex, optionIndex, partLines } = technician;
    const line = selectItem(partLines, itemIndex);
    if (!line) return;
    const changes = selectItem<Partial<PartLineValues>>(
      [{ quantity: 3 }, { quantity: 1 }, { quantity: 2.5 }, { quantity: 7 }, { kind: 'equipment' }, { kind: 'part' }],
      optionIndex,
    );
    await editPartLine(context, line, changes);
    recordUsage(technician, getPartCode(line), getUsage({ ...line, ...changes }));
  },

  async removePart(technician) {
    const line = selectItem(technician.partLines, technician.itemIndex);
    if (!line) return;
    await removePartLine(technician.context, line);
    recordUsage(technician, getPartCode(line), 0);
  },
} satisfies Record<string, TechnicianCommand>;
