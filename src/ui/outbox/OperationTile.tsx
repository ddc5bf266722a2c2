import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { discardOperation } from '../../actions/discardOperation';
import { retryOperation } from '../../actions/retryOperation';
import type { UnsyncedOperation } from '../../database/outbox/syncStates';
import { canDiscardOperation, type Rejection } from '../../domain/outbox';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { SyncStateLabel } from '../components/SyncStateLabel';
import { Text } from '../components/Text';
import { Tile } from '../components/Tile';
import { useAction } from '../hooks/useAction';
import { useFormatter } from '../hooks/useFormatter';
import { SPACING } from '../theme/theme';
import { useRecordName } from './useRecordName';

/** One unsynced change, with its state and what the technician can do about it. */
export function OperationTile({ operation }: { operation: UnsyncedOperation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title: recordTitle, summary } = useRecordName(operation);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const retry = useAction(retryOperation);
  const discard = useAction(discardOperation);
  const title = operation.operationType === 'delete' ? t('outbox:deletion', { title: recordTitle }) : recordTitle;

  return (
    <Tile>
      <Row>
        <View style={styles.texts}>
          <Text variant="fieldLabel">{title}</Text>
          {summary !== '' && (
            <Text variant="caption" color="secondaryText" numberOfLines={3}>
              {summary}
            </Text>
          )}
          <SyncStateLabel syncState={operation.syncState} />
        </View>
        {operation.syncState === 'pending' && operation.failureCount > 0 && canDiscardOperation(operation) && (
          <IconButton
            icon="delete-outline"
            label={t('outbox:discard.label', { title })}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
      </Row>
      {operation.syncState === 'conflict' && (
        <Button icon="call-split" label={t('outbox:chooseValues')} onPress={() => navigation.navigate('Conflicts')} />
      )}
      {operation.rejection && (
        <>
          <RejectionMessage rejection={operation.rejection} />
          <Row wraps>
            <Button fillsRow icon="refresh" label={t('outbox:retry')} onPress={() => retry.run(operation)} />
            <Button
              fillsRow
              variant="danger"
              icon="delete-outline"
              label={t('common:discard')}
              onPress={() => setIsConfirmingDiscard(true)}
            />
          </Row>
        </>
      )}
      {isConfirmingDiscard && canDiscardOperation(operation) && (
        <ConfirmDialog
          title={t('outbox:discard.title')}
          message={t('outbox:discard.message', { title })}
          confirmLabel={t('outbox:discard.confirm')}
          onConfirm={() => discard.run(operation)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Tile>
  );
}

function RejectionMessage({ rejection }: { rejection: Rejection }): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const message = rejection.reason === 'server' ? rejection.message : '';
  const size = rejection.reason === 'tooLarge' ? formatByteCount(rejection.byteCount) : '';
  return <Text>{t(`outbox:rejection.${rejection.reason}`, { message, size })}</Text>;
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: SPACING.xs } });
