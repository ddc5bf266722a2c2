import { compact, uniq } from 'es-toolkit';

import { isValueEmpty } from '../../domain/merge/isValueEmpty';
import type { Task, TaskId } from '../../domain/task';
import { listTemplateFields, type WorksheetTemplate } from '../../domain/worksheet/template';
import { catchExceptions, MODEL_UNAVAILABLE_ERRORS } from '../client/rpcErrors';
import type { FieldServiceAdapter, ServerHistoryEntry, ServerWorksheet } from '../OdooGateway';

type Answers = ServerHistoryEntry['answers'];

export type ReadAnswers = (tasks: Pick<Task, 'id' | 'templateId'>[]) => Promise<Map<TaskId, Answers>>;

/** Returns a function that reads the worksheet answers of past tasks. It reads each template once, over all pages. */
export function createAnswerReader(
  adapter: Pick<FieldServiceAdapter, 'readTemplates' | 'listWorksheets'>,
): ReadAnswers {
  const templates: WorksheetTemplate[] = [];
  return async (tasks) => {
    const templateIds = uniq(compact(tasks.map((task) => task.templateId)));
    const unreadIds = templateIds.filter((id) => !templates.some((template) => template.id === id));
    templates.push(...(await adapter.readTemplates(unreadIds, [])));

    const answersByTask = new Map<TaskId, Answers>();
    const requests = templates.map(async (template) => {
      const taskIds = tasks.filter((task) => task.templateId === template.id).map((task) => task.id);
      const worksheets = await catchExceptions(MODEL_UNAVAILABLE_ERRORS, adapter.listWorksheets(template, taskIds));
      for (const worksheet of worksheets ?? []) answersByTask.set(worksheet.taskId, listAnswers(template, worksheet));
    });
    await Promise.all(requests);
    return answersByTask;
  };
}

function listAnswers({ sections }: WorksheetTemplate, { values }: ServerWorksheet): Answers {
  return listTemplateFields({ sections })
    .map((field) => ({ field, value: values[field.key] ?? null }))
    .filter(({ field, value }) => field.isWritable && !isValueEmpty(field, value));
}
