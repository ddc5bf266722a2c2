import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createPinIndex, listPins, type Pin } from '../../../domain/map/pinIndex';
import { getEnclosingRegion, type Region } from '../../../domain/map/region';
import { sortSites, type Site } from '../../../domain/map/site';
import { SECOND_MS } from '../../../domain/time';
import type { MapPin, MapProvider } from '../../../platform/MapProvider';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { createStyleHook, SIZES } from '../../theme/theme';
import { SiteTile } from './SiteTile';

const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

interface SiteMapProps {
  mapProvider: MapProvider;
  /** At least one must have coordinates. */
  sites: Site[];
  showsUserPosition: boolean;
  onFailure: () => void;
}

function getSitesRegion(sites: Site[]): Region {
  return getEnclosingRegion(compact(sites.map((site) => site.coordinates)));
}

export function SiteMap({ mapProvider, sites, showsUserPosition, onFailure }: SiteMapProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clock } = useServices();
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

  function createMapPin({ id, position, siteCount, listSites }: Pin): MapPin {
    const site = siteCount === 1 ? listSites()[0] : undefined;
    return {
      id,
      position,
      accessibilityLabel: site
        ? compact([site.customerName, site.taskName]).join(', ')
        : t('map:taskCount', { count: siteCount }),
      onPress: () => (site ? openTask(site) : openCluster(listSites())),
      content: (
        <View style={styles.pin}>
          {site ? (
            <Icon name={site.isDone ? 'check' : 'wrench'} color={site.isDone ? 'bezelSuccess' : 'bezelText'} />
          ) : (
            <Text variant="heading" color="bezelText" allowFontScaling={false}>
              {siteCount}
            </Text>
          )}
        </View>
      ),
    };
  }

  return (
    <View style={styles.map}>
      <mapProvider.MapView
        targetRegion={targetRegion}
        pins={listPins(pinIndex, visibleRegion).map(createMapPin)}
        showsUserPosition={showsUserPosition}
        onRegionChange={setVisibleRegion}
        onLoad={() => setIsLoaded(true)}
      />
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

const useStyles = createStyleHook((colors) => ({
  map: { flex: 1 },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.target,
    height: SIZES.target,
    borderRadius: SIZES.target / 2,
    borderWidth: 2,
    borderColor: colors.bezelText,
    backgroundColor: colors.bezel,
  },
}));
