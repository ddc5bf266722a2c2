import { compact } from 'es-toolkit';
import { z } from 'zod';

import type { Task } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import type { GatewayContext } from '../GatewayContext';
import type { ServerHistoryEntry } from '../OdooGateway';
import { readRecords } from '../orm/searchRecords';
import type { ReadAnswers } from './createAnswerReader';
import { readCommercialIds } from './customers';

interface PastTask extends Pick<Task, 'id' | 'name' | 'templateId'> {
  partnerId: number;
  performedAt: Timestamp;
  assigneeIds: number[];
}

/** Adds the answers, the commercial partner and the technicians' names. `assigneeIds` refer to `assigneeModel`. */
export async function readHistoryEntries(
  context: GatewayContext,
  readAnswers: ReadAnswers,
  assigneeModel: string,
  tasks: PastTask[],
): Promise<ServerHistoryEntry[]> {
  const partnerIds = tasks.map((task) => task.partnerId);
  const assigneeIds = tasks.flatMap((task) => task.assigneeIds);
  const [answersByTask, commercialIds, assigneeNames] = await Promise.all([
    readAnswers(tasks),
    readCommercialIds(context, partnerIds),
    readNames(context, assigneeModel, assigneeIds),
  ]);
  return tasks.map((task) => ({
    taskId: task.id,
    commercialId: commercialIds.get(task.partnerId) ?? task.partnerId,
    performedAt: task.performedAt,
    name: task.name,
    technicianName: compact(task.assigneeIds.map((id) => assigneeNames.get(id))).join(', ') || null,
    answers: answersByTask.get(task.id) ?? [],
  }));
}

async function readNames({ client }: GatewayContext, model: string, ids: number[]): Promise<Map<number, string>> {
  const records = await readRecords(client, { model }, ids, z.object({ id: z.number(), name: z.string() }));
  return new Map(records.map(({ id, name }) => [id, name]));
}
