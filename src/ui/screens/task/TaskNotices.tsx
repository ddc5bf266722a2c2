import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reopenTask } from '../../../actions/reopenTask';
import type { TaskDetails } from '../../../database/taskDetails';
import { isTaskActionable } from '../../../domain/taskSummary';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { ExportButton } from '../../outbox/ExportButton';
import { OperationTile } from '../../outbox/OperationTile';

/** Shows whatever sets a task apart from an open one, and its rejected and conflicting changes. */
export function TaskNotices({ details: { task, summary, operations } }: { details: TaskDetails }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const reopen = useAction(reopenTask, {
    onSuccess: ({ outcome }) => outcome === 'taskDone' && showToast(t('task:reopenRefused'), 'warning'),
  });
  const isCompletionPending = operations.some(
    ({ entityType, syncState }) => entityType === 'completion' && syncState === 'pending',
  );
  // The notice of a removed task already says what each `taskRemoved` rejection would repeat.
  const problemOperations = operations.filter(
    ({ syncState, rejection }) =>
      syncState !== 'pending' && !(task.removalReason && rejection?.reason === 'taskRemoved'),
  );

  return (
    <>
      {task.removalReason && (
        <Notice
          tone="warning"
          icon="account-off-outline"
          title={t(`outbox:removed.${task.removalReason}`)}
          message={t('task:notice.removed')}
        >
          <ExportButton taskIds={[task.id]} />
        </Notice>
      )}
      {task.status === 'cancelled' && <Notice tone="warning" icon="cancel" message={t('task:notice.cancelled')} />}
      {task.status === 'done' && <Notice tone="success" message={t('task:notice.done')} />}
      {task.status === 'open' && isCompletionPending && (
        <Notice tone="success" message={t('task:notice.completionPending')}>
          <Button icon="undo" label={t('task:reopen')} onPress={() => reopen.run(task.id)} />
        </Notice>
      )}
      {isTaskActionable(summary) && summary.reportedIncompleteAt !== null && (
        <Notice icon="pause-octagon-outline" message={t('task:notice.incomplete')} />
      )}
      {problemOperations.map((operation) => (
        <OperationTile key={operation.id} operation={operation} />
      ))}
    </>
  );
}
