import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING, useColors } from '../theme/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the data of `query`, or its loading or error state. A failed refetch keeps the data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const colors = useColors();
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isError) {
    return (
      <EmptyState
        icon="database-alert-outline"
        title={t('common:loadFailed.title')}
        message={t('common:loadFailed.message')}
      >
        <Button icon="refresh" label={t('common:tryAgain')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator aria-label={t('common:loading')} size="large" color={colors.outline} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.xl } });
