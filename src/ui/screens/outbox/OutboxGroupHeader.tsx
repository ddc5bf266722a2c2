import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OutboxGroup } from '../../../database/outbox/listOutboxGroups';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { useShareExport } from '../../hooks/useShareExport';
import { SPACING } from '../../theme/theme';

export function OutboxGroupHeader({ group: { task, operations } }: { group: OutboxGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareExport, isExporting } = useShareExport();
  const mayNeedExport = task.removalReason !== null || operations.some((operation) => operation.rejection);

  return (
    <View style={styles.header}>
      <Row>
        <View style={styles.names}>
          <Text role="heading" variant="heading">
            {task.name}
          </Text>
          {task.customerName !== null && (
            <Text variant="caption" color="secondaryText">
              {task.customerName}
            </Text>
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={t('outbox:openTask', { name: task.name })}
          onPress={() => navigation.navigate('Task', { taskId: task.id })}
        />
      </Row>
      {task.removalReason && (
        <StatusLabel icon="calendar-remove-outline" color="warning" label={t(`outbox:removed.${task.removalReason}`)} />
      )}
      {mayNeedExport && (
        <Button
          icon="export-variant"
          label={t('outbox:export')}
          isBusy={isExporting}
          onPress={() => shareExport([task.id])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  names: { flex: 1 },
});
