import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listHistoryEntries } from '../../../database/historyEntries';
import type { HistoryEntry } from '../../../domain/customer';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useCustomerName } from '../../hooks/useCustomerName';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/theme';

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const entriesQuery = useDatabaseQuery(['listHistoryEntries', taskId], (database) =>
    listHistoryEntries(database, taskId),
  );
  const customerName = useCustomerName(taskId);

  function renderEntries(entries: HistoryEntry[]): ReactElement {
    return (
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.taskId}
        renderItem={({ item }) => <HistoryEntryTile entry={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          entries.length > 0 ? (
            <Text variant="label" color="secondaryText">
              {t('history:period', { count: entries.length })}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="history" title={t('history:empty.title')} message={t('history:empty.message')} />
        }
      />
    );
  }

  return (
    <Screen title={t('history:title')} subtitle={customerName} isScrollable={false}>
      <QueryView query={entriesQuery}>{renderEntries}</QueryView>
    </Screen>
  );
}

function HistoryEntryTile({ entry }: { entry: HistoryEntry }): ReactElement {
  const { formatDate } = useFormatter();

  return (
    <Tile style={styles.entry}>
      <Row wraps isJustified>
        <StatusLabel icon="calendar-check-outline" label={formatDate(entry.performedAt)} />
        {!!entry.technicianName && <StatusLabel icon="account-hard-hat-outline" label={entry.technicianName} />}
      </Row>
      <Text role="heading" variant="heading">
        {entry.name}
      </Text>
      {!!entry.summary && (
        <Text selectable variant="caption">
          {entry.summary}
        </Text>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACING.lg }, entry: { marginTop: SPACING.md } });
