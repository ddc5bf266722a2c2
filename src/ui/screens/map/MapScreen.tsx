import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listSites } from '../../../database/sites';
import { isLocated } from '../../../domain/map/pinIndex';
import { sortSites } from '../../../domain/map/site';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/theme';
import { SiteList } from './SiteList';
import { SiteMap } from './SiteMap';
import { usePosition } from './usePosition';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { mapProvider } = useServices();
  const isOffline = useIsOffline();
  const { position, isLocating } = usePosition();
  const sitesQuery = useDatabaseQuery(['listSites'], listSites);
  const [includesDone, setIncludesDone] = useState(false);
  const [prefersList, setPrefersList] = useState(false);
  const [hasMapFailed, setHasMapFailed] = useState(false);

  const sites = useMemo(
    () => sortSites(sitesQuery.data?.filter((site) => includesDone || !site.isDone) ?? [], position),
    [includesDone, position, sitesQuery.data],
  );
  const unlocatedCount = sites.filter((site) => !isLocated(site)).length;

  function findUnavailableReason(): 'offline' | 'notConfigured' | 'failed' | null {
    if (isOffline) return 'offline';
    if (!mapProvider) return 'notConfigured';
    return hasMapFailed ? 'failed' : null;
  }
  const unavailableReason = findUnavailableReason();
  const canShowMap = !unavailableReason && unlocatedCount < sites.length;
  const doneToggle = <Toggle label={t('map:includesDone')} value={includesDone} onChange={setIncludesDone} />;

  function renderList(): ReactElement {
    const timeOrder = isLocating ? 'locating' : 'time';
    const orderText = t(`map:order.${position ? 'distance' : timeOrder}`);
    return (
      <SiteList sites={sites}>
        {unavailableReason ? (
          <Notice icon="map-marker-off-outline" title={t(`map:unavailable.${unavailableReason}`)} message={orderText}>
            {unavailableReason === 'failed' && (
              <Button icon="refresh" label={t('common:tryAgain')} onPress={() => setHasMapFailed(false)} />
            )}
          </Notice>
        ) : (
          <Text variant="caption" color="secondaryText">
            {orderText}
          </Text>
        )}
        {doneToggle}
      </SiteList>
    );
  }

  function renderSites(): ReactElement {
    if (!mapProvider || !canShowMap || prefersList) return renderList();
    return (
      <>
        <SiteMap
          mapProvider={mapProvider}
          sites={sites}
          userPosition={position}
          onFailure={() => setHasMapFailed(true)}
        />
        <View style={styles.footer}>
          {unlocatedCount > 0 && (
            <StatusLabel icon="map-marker-off-outline" label={t('map:unlocatedCount', { count: unlocatedCount })} />
          )}
          {doneToggle}
        </View>
      </>
    );
  }

  return (
    <Screen
      title={t('map:title')}
      subtitle={sitesQuery.data && t('map:taskCount', { count: sites.length })}
      isScrollable={false}
      headerButtons={
        canShowMap && (
          <IconButton
            variant="header"
            icon={prefersList ? 'map-outline' : 'format-list-bulleted'}
            label={t(prefersList ? 'map:showMap' : 'map:showList')}
            onPress={() => setPrefersList(!prefersList)}
          />
        )
      }
    >
      <QueryView query={sitesQuery}>{renderSites}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
