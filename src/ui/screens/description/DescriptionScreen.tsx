import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { editTaskDescription } from '../../../actions/editTaskDescription';
import { getTask } from '../../../database/tasks';
import { convertHtmlToText } from '../../../domain/html/convertHtmlToText';
import type { Task } from '../../../domain/task';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { ScreenProps } from '../../navigation/routes';

const MAX_DESCRIPTION_LENGTH = 50_000;

interface Draft {
  /** The task as it was at the first keystroke. A pull that lands later must not become the base of this edit. */
  baseTask: Task;
  text: string;
}

export function DescriptionScreen({ route, navigation }: ScreenProps<'Description'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(['getTask', taskId], (database) => getTask(database, taskId));
  const [draft, setDraft] = useState<Draft | null>(null);
  const save = useAction(editTaskDescription, { onSuccess: () => navigation.popTo('Task', { taskId }) });
  const isTooLong = draft !== null && draft.text.length > MAX_DESCRIPTION_LENGTH;

  return (
    <Screen
      title={t('outbox:description.title')}
      subtitle={query.data?.name}
      actions={
        <Button
          variant="primary"
          icon="check"
          label={t('common:save')}
          isDisabled={!draft || isTooLong}
          isBusy={save.isPending}
          onPress={() => draft && save.run(draft.baseTask, draft.text)}
        />
      }
    >
      <QueryView query={query}>
        {(task) => (
          <TextField
            multiline
            isTall
            label={t('outbox:field.description')}
            help={t('outbox:description.help')}
            error={isTooLong ? t('outbox:description.tooLong', { maxLength: MAX_DESCRIPTION_LENGTH }) : undefined}
            value={draft?.text ?? convertHtmlToText(task.description ?? '')}
            onChangeText={(text) => setDraft({ baseTask: draft?.baseTask ?? task, text })}
          />
        )}
      </QueryView>
      <UnsavedChangesGuard hasUnsavedChanges={draft !== null} />
    </Screen>
  );
}
