import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { listOutboxGroups } from '../../../database/outbox/listOutboxGroups';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { OperationTile } from '../../outbox/OperationTile';
import { SPACING } from '../../theme/theme';
import { OutboxGroupHeader } from './OutboxGroupHeader';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncScheduler } = useServices();
  const { isRunning } = useSyncStatus();
  const query = useDatabaseQuery(['listOutboxGroups'], listOutboxGroups);

  return (
    <Screen
      title={t('outbox:title')}
      isScrollable={false}
      actions={
        <Button
          variant="primary"
          icon="sync"
          label={t('outbox:syncNow')}
          isBusy={isRunning}
          onPress={() => syncScheduler.requestSync()}
        />
      }
    >
      <QueryView query={query}>
        {(groups) => (
          <SectionList
            sections={groups.map((group) => ({ key: group.task.id, group, data: group.operations }))}
            keyExtractor={(operation) => String(operation.id)}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="cloud-check-outline"
                title={t('outbox:empty.title')}
                message={t('outbox:empty.message')}
              />
            }
            renderSectionHeader={({ section }) => <OutboxGroupHeader group={section.group} />}
            renderItem={({ item }) => <OperationTile operation={item} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg } });
