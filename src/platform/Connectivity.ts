/** `wifi` includes every other connection that is not cellular. */
export type ConnectionType = 'none' | 'cellular' | 'wifi';

/** Reports the network link only. Whether Odoo is reachable follows from Odoo's responses. */
export interface Connectivity {
  getConnectionType(): Promise<ConnectionType>;
  /** Returns a function that removes `listener`. */
  addChangeListener(listener: (connectionType: ConnectionType) => void): () => void;
}
