import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findSigningBlocker } from '../../../actions/signWorksheet';
import { isPhoto } from '../../../domain/photo';
import { summarizeWork } from '../../../domain/report/summarizeWork';
import type { TaskWork } from '../../../domain/report/taskWork';
import type { WorkSummary } from '../../../domain/report/workSummary';
import { MINUTE_MS } from '../../../domain/time';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { SummaryView } from './SummaryView';

/** What the customer reads before signing. */
export function WorkReview({ work, onSign }: { work: TaskWork; onSign: (summary: WorkSummary) => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const currentTime = useCurrentTime(MINUTE_MS);
  const taskId = work.task.id;
  const summary = summarizeWork(work, currentTime, services);
  const blocker = findSigningBlocker(work.worksheet);
  const photoCount = work.attachments.filter(isPhoto).length;

  const action = blocker ? (
    <Button
      variant="primary"
      icon="clipboard-edit-outline"
      label={t('signing:openWorksheet')}
      onPress={() => navigation.navigate('Worksheet', { taskId, highlightMissing: true }, { pop: true })}
    />
  ) : (
    <Button variant="primary" icon="draw" label={t('signing:sign')} onPress={() => onSign(summary)} />
  );

  return (
    <Screen title={t('signing:title')} subtitle={work.task.name} actions={action}>
      {blocker ? (
        <Notice tone="warning" message={t(`signing:refusals.${blocker}`)} />
      ) : (
        <Text>{t('signing:introduction')}</Text>
      )}
      <SummaryView taskId={taskId} summary={summary} />
      {photoCount > 0 && <StatusLabel icon="camera-outline" label={t('signing:photoCount', { count: photoCount })} />}
      <Text>{t('signing:statement')}</Text>
      {work.task.status === 'open' && (
        <Button
          variant="plain"
          label={t('signing:refuseToSign')}
          onPress={() => navigation.navigate('CannotFinish', { taskId, reason: 'signatureRefused' })}
        />
      )}
    </Screen>
  );
}
