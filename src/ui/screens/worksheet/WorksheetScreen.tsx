import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTask } from '../../../database/tasks';
import { getWorksheetState } from '../../../database/worksheetState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { MissingWorksheet } from './MissingWorksheet';
import { WorksheetForm } from './WorksheetForm';

export function WorksheetScreen({ route }: ScreenProps<'Worksheet'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { taskId, highlightMissing = false } = route.params;
  const query = useDatabaseQuery(['getTaskWithWorksheetState', taskId], async (database) => ({
    task: await getTask(database, taskId),
    state: await getWorksheetState(database, taskId, clock.getTime()),
  }));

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
