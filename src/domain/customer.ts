import type { TaskId } from './task';
import type { Timestamp } from './time';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** The contact and the site of a task. */
export interface Customer {
  id: number;
  /** The id of the customer's top-level company, or its own id. Its contacts share history and equipment. */
  commercialId: number;
  name: string;
  phone: string | null;
  email: string | null;
  street: string | null;
  zip: string | null;
  city: string | null;
  country: string | null;
  /** `null` when unset, which Odoo stores as (0, 0). */
  coordinates: Coordinates | null;
}

/** A past task at a customer or at one of its contacts. */
export interface HistoryEntry {
  taskId: TaskId;
  commercialId: number;
  performedAt: Timestamp;
  name: string;
  technicianName: string | null;
  /** The main answers of the worksheet, as plain text. */
  summary: string | null;
}

/** A machine at a customer's site. */
export interface Equipment {
  id: number;
  commercialId: number;
  name: string;
  serial: string;
}
