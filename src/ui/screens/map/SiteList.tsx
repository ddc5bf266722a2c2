import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NearbySite } from '../../../domain/map/site';
import { EmptyState } from '../../components/EmptyState';
import { SPACING } from '../../theme/theme';
import { SiteTile } from './SiteTile';

/** Lists `sites` below `children`. */
export function SiteList({ sites, children }: { sites: NearbySite[]; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FlashList
      data={sites}
      keyExtractor={(site) => site.taskId}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <SiteTile site={item} onPress={() => navigation.navigate('Task', { taskId: item.taskId })} />
        </View>
      )}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={
        <EmptyState icon="map-marker-outline" title={t('map:empty.title')} message={t('map:empty.message')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg },
  header: { gap: SPACING.md },
  item: { paddingTop: SPACING.md },
});
