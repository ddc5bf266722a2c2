import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { listOutboxGroups } from '../../../database/outbox/listOutboxGroups';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { OperationTile } from '../../outbox/OperationTile';
import { SyncInterruptionNotice } from '../../syncStatus/SyncInterruptionNotice';
import { SyncNowButton } from '../../syncStatus/SyncNowButton';
import { useLastSyncText } from '../../syncStatus/useLastSyncText';
import { SPACING } from '../../theme/theme';
import { OutboxGroupHeader } from './OutboxGroupHeader';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText();
  const query = useDatabaseQuery(['listOutboxGroups'], listOutboxGroups);

  return (
    <Screen
      title={t('outbox:title')}
      subtitle={lastSyncText}
      isScrollable={false}
      actions={<SyncNowButton variant="primary" />}
    >
      <QueryView query={query}>
        {(groups) => (
          <SectionList
            sections={groups.map((group) => ({ key: group.task.id, group, data: group.operations }))}
            keyExtractor={(operation) => String(operation.id)}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.list}
            ListHeaderComponent={SyncInterruptionNotice}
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
