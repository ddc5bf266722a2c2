import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import type { MapProvider, MapViewProps } from '../platform/MapProvider';

const USES_GOOGLE_MAPS = Platform.OS === 'android';

function MapView({ targetRegion, pins, showsUserPosition, onRegionChange, onLoad }: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);

  const { latitude, longitude, latitudeDelta, longitudeDelta } = targetRegion;
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handleMapReady(): void {
    setIsReady(true);
    // Apple Maps has no onMapLoaded event.
    if (!USES_GOOGLE_MAPS) onLoad();
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={targetRegion}
      showsUserLocation={showsUserPosition}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onMapReady={handleMapReady}
      onMapLoaded={onLoad}
      onRegionChangeComplete={(region) => onRegionChange(region)}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={pin.position}
          accessibilityLabel={pin.accessibilityLabel}
          onPress={pin.onPress}
        >
          {pin.content}
        </Marker>
      ))}
    </NativeMapView>
  );
}

/** Returns `null` on Android without `googleMapsApiKey`, where mounting the map ends the app. iOS needs no key. */
export function createMapProvider(googleMapsApiKey: string | undefined): MapProvider | null {
  return USES_GOOGLE_MAPS && !googleMapsApiKey ? null : { MapView };
}
