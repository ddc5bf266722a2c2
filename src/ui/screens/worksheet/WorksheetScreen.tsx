import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../../../database/Database';
import { findOperation } from '../../../database/outbox/operations';
import { getTask } from '../../../database/tasks';
import { getWorksheetState } from '../../../database/worksheetState';
import type { TaskId } from '../../../domain/task';
import type { Timestamp } from '../../../domain/time';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { MissingWorksheet } from './MissingWorksheet';
import { WorksheetForm, type WorksheetData } from './WorksheetForm';

async function getWorksheetData(database: Database, taskId: TaskId, now: Timestamp): Promise<WorksheetData> {
  const task = await getTask(database, taskId);
  const completion = await findOperation(database, { entityType: 'completion', entityId: taskId, taskId });
  const state = await getWorksheetState(database, taskId, now);
  return { task, state, isTaskDone: task.status === 'done' || completion?.rejection === null };
}

export function WorksheetScreen({ route }: ScreenProps<'Worksheet'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { taskId, highlightMissing = false } = route.params;
  const query = useDatabaseQuery(['getWorksheetData', taskId], (database) =>
    getWorksheetData(database, taskId, clock.getTime()),
  );

  const template = query.data?.state.template;
  if (query.data && template && template.sections.length > 0) {
    return (
      <WorksheetForm key={template.id} {...query.data} templateId={template.id} startsHighlighted={highlightMissing} />
    );
  }
  return (
    <Screen title={t('worksheet:title')} subtitle={query.data?.task.name}>
      <QueryView query={query}>{({ state }) => <MissingWorksheet taskId={taskId} state={state} />}</QueryView>
    </Screen>
  );
}
