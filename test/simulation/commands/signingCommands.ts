import { signWorksheet } from '../../../src/actions/signWorksheet';
import { unlockWorksheet } from '../../../src/actions/unlockWorksheet';
import { getAccount } from '../../../src/database/account';
import { endEdits, recordDeletion, recordEdits } from '../model/edits';
import { collectAnswers, computeChecksum, createUniqueText, getTaskIdentity } from '../model/values';
import type { TechnicianCommand } from './TechnicianCommand';

export const SIGNING_COMMANDS = {
  async signWorksheet(technician) {
    const { context, findRecord, model, newRecordId, records, taskId, worksheet } = technician;
    const { serverProfile } = await getAccount(context.database);
    const signerName = createUniqueText(model);
    const pngBytes = new TextEncoder().encode(signerName);
    const { outcome } = await signWorksheet(context, { taskId, signerName, pngBytes });
    if (outcome !== 'signed') return;

    const signature = computeChecksum(pngBytes);
    const field = worksheet.closingSignatureField;
    model.signings.set(signature, { answers: collectAnswers(records, taskId), signedAt: model.getNextSequence() });
    recordEdits(technician, { kind: 'attachment', key: newRecordId, taskId }, { caption: `Signed by ${signerName}` });
    if (serverProfile.editableTaskFields.includes('signature'))
      recordEdits(technician, findRecord(taskId), { signature });
    if (field) recordEdits(technician, findRecord(worksheet.worksheetId), { [field.key]: signature });
  },

  async unlockWorksheet(technician) {
    const { attachments, context, findRecord, signature, task, taskId, worksheet } = technician;
    if (!worksheet.isLocked || (await unlockWorksheet(context, taskId)).outcome !== 'unlocked') return;

    const report = attachments.find(({ id }) => id === signature?.reportId);
    if (report?.serverId === null) recordDeletion(technician, findRecord(report.id));

    endEdits(technician, findRecord(taskId).key, ['status', 'signature']);
    if (task.signature) recordEdits(technician, findRecord(taskId), { signature: null });

    const fieldKey = signature ? signature.fieldKey : worksheet.closingSignatureField?.key;
    endEdits(technician, getTaskIdentity('worksheet', taskId).key, [fieldKey]);
    if (worksheet.values[fieldKey]) recordEdits(technician, findRecord(worksheet.worksheetId), { [fieldKey]: null });
  },
} satisfies Record<string, TechnicianCommand>;
