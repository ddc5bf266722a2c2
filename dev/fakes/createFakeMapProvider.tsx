import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Position } from '../../src/platform/LocationProvider';
import type { MapProvider, MapRegion, MapViewProps } from '../../src/platform/MapProvider';

export interface FakeMapProvider extends MapProvider {
  /** While `true`, a map that mounts never calls `onLoad`. */
  failsToLoad: boolean;
}

function projectPosition(position: Position, region: MapRegion): ViewStyle {
  return {
    left: `${50 + (100 * (position.longitude - region.longitude)) / region.longitudeDelta}%`,
    top: `${50 - (100 * (position.latitude - region.latitude)) / region.latitudeDelta}%`,
  };
}

/** The map has no tiles and no gestures. It shows the pins of `targetRegion` at their relative positions. */
export function createFakeMapProvider(): FakeMapProvider {
  function MapView({ targetRegion, pins, showsUserPosition, onRegionChange, onLoad }: MapViewProps): ReactElement {
    const reportLoad = useEffectEvent(onLoad);
    useEffect(() => {
      if (!mapProvider.failsToLoad) reportLoad();
    }, []);

    const reportRegion = useEffectEvent(onRegionChange);
    const { latitude, longitude, latitudeDelta, longitudeDelta } = targetRegion;
    useEffect(() => {
      reportRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }, [latitude, longitude, latitudeDelta, longitudeDelta]);

    return (
      <View testID="map" style={[StyleSheet.absoluteFill, styles.map]}>
        {showsUserPosition && <View testID="user-position" />}
        {pins.map((pin) => (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.accessibilityLabel}
            style={[styles.pin, projectPosition(pin.position, targetRegion)]}
            onPress={pin.onPress}
          >
            {pin.content}
          </Pressable>
        ))}
      </View>
    );
  }

  const mapProvider: FakeMapProvider = { failsToLoad: false, MapView };
  return mapProvider;
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: 'rgba(128, 150, 135, 0.25)' },
  pin: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
