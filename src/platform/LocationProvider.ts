export interface Position {
  latitude: number;
  longitude: number;
}

export interface LocationProvider {
  /** Asks for the permission if necessary. Returns `null` when it is denied or no position is available. */
  getPosition(): Promise<Position | null>;
}
