import type { ComponentType, ReactElement } from 'react';

import type { Position } from './LocationProvider';

export interface MapRegion extends Position {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapPin {
  id: string;
  position: Position;
  accessibilityLabel: string;
  content: ReactElement;
  onPress: () => void;
}

export interface MapViewProps {
  /** The map moves to this region whenever the prop changes. */
  targetRegion: MapRegion;
  pins: MapPin[];
  showsUserPosition: boolean;
  onRegionChange: (visibleRegion: MapRegion) => void;
  /** Called once the map has loaded. A map that fails reports nothing, so the caller needs a timeout. */
  onLoad: () => void;
}

export interface MapProvider {
  MapView: ComponentType<MapViewProps>;
}
