import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TaskWork } from '../../../domain/report/taskWork';
import type { StoredFile } from '../../../domain/storedFile';
import { Button } from '../../components/Button';
import { IMAGE_BACKGROUND } from '../../components/drawing/renderDrawing';
import { FileTile } from '../../components/FileTile';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StatusLabel } from '../../components/StatusLabel';
import { SyncStateLabel } from '../../components/SyncStateLabel';
import { TaskImage } from '../../components/TaskImage';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useFileActions } from '../../hooks/useFileActions';
import { useFormatter } from '../../hooks/useFormatter';
import { SIZES } from '../../theme/theme';
import { UnlockButton } from './UnlockButton';

/** The signature and its report. Only the report shows what was signed: hours and parts can change afterwards. */
export function SignedWork({ work, signatureFile }: { work: TaskWork; signatureFile: StoredFile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { task, signature, attachments } = work;
  const { openFile, shareFile } = useFileActions(task.id);
  const { signerName } = signatureFile;
  const report = attachments.find(({ id }) => id === signature?.reportId);

  return (
    <Screen
      title={t('signing:title')}
      subtitle={task.name}
      actions={
        <Button
          variant="primary"
          label={t('signing:backToTask')}
          onPress={() => navigation.navigate('Task', { taskId: task.id }, { pop: true })}
        />
      }
    >
      <Tile hasChamfer>
        <StatusLabel icon="check-decagram-outline" color="success" label={t('signing:signed')} />
        <TaskImage
          accessible
          taskId={task.id}
          file={signatureFile}
          accessibilityLabel={t('signing:customerSignature')}
          contentFit="contain"
          style={styles.signature}
        />
        {signerName !== undefined && <Text variant="heading">{signerName}</Text>}
        {signature && <Text color="secondaryText">{formatDateTime(signature.signedAt)}</Text>}
      </Tile>
      {!signature && <Notice message={t('signing:signedElsewhere')} />}
      {report && (
        <>
          <FileTile file={report.file} title={t('signing:report.title')} onPress={() => openFile(report.file)}>
            <SyncStateLabel syncState={report.syncState} />
          </FileTile>
          <Button
            icon="share-variant-outline"
            label={t('signing:report.share')}
            onPress={() => shareFile(report.file)}
          />
        </>
      )}
      {task.status !== 'done' && <UnlockButton taskId={task.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  signature: { height: 96, borderRadius: SIZES.cornerRadius, backgroundColor: IMAGE_BACKGROUND },
});
