import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createPinIndex, isLocated, listPins, type Pin } from '../../../domain/map/pinIndex';
import { getEnclosingRegion, type Region } from '../../../domain/map/region';
import { sortSites, type Site } from '../../../domain/map/site';
import { SECOND_MS } from '../../../domain/time';
import type { Position } from '../../../platform/LocationProvider';
import type { MapPin, MapProvider } from '../../../platform/MapProvider';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/theme';
import { ClusterPin, SitePin } from './pins';
import { SiteTile } from './SiteTile';

const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

interface SiteMapProps {
  mapProvider: MapProvider;
  /** Nearest first. At least one must have coordinates. */
  sites: Site[];
  userPosition: Position | null;
  onFailure: () => void;
}

function getSitesRegion(sites: Site[]): Region {
  return getEnclosingRegion(compact(sites.map((site) => site.coordinates)));
}

export function SiteMap({ mapProvider, sites, userPosition, onFailure }: SiteMapProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const navigation = useNavigation();
  const [isLoaded, setIsLoaded] = useState(false);
  const [targetRegion, setTargetRegion] = useState(() => getSitesRegion(sites));
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);
  const [listedSites, setListedSites] = useState<Site[] | null>(null);
  const pinIndex = useMemo(() => createPinIndex(sites), [sites]);

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (!isLoaded) return clock.setTimeout(() => reportFailure(), LOAD_TIMEOUT_MS);
  }, [clock, isLoaded]);

  function isToday({ plannedStart }: Site): boolean {
    return plannedStart !== null && isSameDay(plannedStart, clock.getTime());
  }

  function formatStart(site: Site): string | null {
    if (site.plannedStart === null) return null;
    return isToday(site)
      ? formatTime(site.plannedStart)
      : formatDate(site.plannedStart, { day: 'numeric', month: 'short' });
  }

  function openTask({ taskId }: Site): void {
    setListedSites(null);
    navigation.navigate('Task', { taskId });
  }

  /** Zooms in on a cluster, or lists its tasks when zooming would not separate them. */
  function openCluster(clusterSites: Site[]): void {
    const region = getSitesRegion(clusterSites);
    if (listPins(createPinIndex(clusterSites), region).length > 1) setTargetRegion(region);
    else setListedSites(clusterSites);
  }

  function showSurroundings(): void {
    setTargetRegion(getEnclosingRegion(compact([userPosition, sites.find(isLocated)?.coordinates])));
  }

  function createMapPin({ id, position, siteCount, listSites }: Pin): MapPin {
    const site = siteCount === 1 ? listSites()[0] : undefined;
    return {
      id,
      position,
      accessibilityLabel: site
        ? compact([site.customerName, site.taskName, formatStart(site)]).join(', ')
        : t('map:taskCount', { count: siteCount }),
      onPress: () => (site ? openTask(site) : openCluster(listSites())),
      content: site ? (
        <SitePin label={formatStart(site)} isDone={site.isDone} isToday={isToday(site)} />
      ) : (
        <ClusterPin siteCount={siteCount} />
      ),
    };
  }

  return (
    <View style={styles.map}>
      <mapProvider.MapView
        targetRegion={targetRegion}
        pins={listPins(pinIndex, visibleRegion).map(createMapPin)}
        showsUserPosition={userPosition !== null}
        onRegionChange={setVisibleRegion}
        onLoad={() => setIsLoaded(true)}
      />
      {userPosition && (
        <View style={styles.positionButton}>
          <IconButton
            variant="outlined"
            icon="crosshairs-gps"
            label={t('map:showPosition')}
            onPress={showSurroundings}
          />
        </View>
      )}
      {listedSites && (
        <Dialog
          title={t('map:taskCount', { count: listedSites.length })}
          actions={<Button isLarge label={t('common:close')} onPress={() => setListedSites(null)} />}
          onClose={() => setListedSites(null)}
        >
          {sortSites(listedSites, null).map((site) => (
            <SiteTile key={site.taskId} site={site} onPress={() => openTask(site)} />
          ))}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  positionButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
