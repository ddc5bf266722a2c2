import { COLLEAGUE_USER_ID } from '../accounts';
import type { Values } from '../orm/Model';
import type { SampleCustomerIds } from './sampleCustomers';
import { FAULT_CODE_MANUAL, PLANT_ROOM_DIAGRAM, type SampleDocument } from './sampleDocuments';
import type { SampleTemplateIds } from './sampleTemplates';

export interface SampleTask {
  name: string;
  customer: keyof SampleCustomerIds;
  /** In the local time zone, relative to today. */
  schedule?: [dayOffset: number, startHour: number, hourCount: number];
  template?: keyof SampleTemplateIds;
  userId?: number;
  description?: string;
  messages?: string[];
  documents?: SampleDocument[];
  /** A task with answers is done. */
  answers?: Values;
}

const SERVICE = { name: 'Annual boiler service', template: 'service' } as const;

function describeService(x_pressure: number, x_condition: string, x_remarks: string): Values {
  return { x_pressure, x_condition, x_remarks };
}

function describeRepair(x_work_done: string): Values {
  return { x_work_done, x_outcome: 'repaired' };
}

const CURRENT_TASKS: SampleTask[] = [
  {
    ...SERVICE,
    customer: 'bakery',
    schedule: [0, 8, 1.5],
    description:
      '<p>The boiler is in the cellar, behind the flour store.</p><ul><li>Replace the <b>burner door gasket</b></li><li>Check the expansion vessel</li></ul>',
    messages: ['<p>Use the yard door. The gate code is 4471.</p>'],
    documents: [PLANT_ROOM_DIAGRAM],
  },
  {
    name: 'No heating, fault F75',
    customer: 'nursery',
    schedule: [0, 10, 2],
    template: 'repair',
    description:
      '<p><b>Urgent:</b> two rooms have been closed since yesterday. The boiler locks out after a reset.</p>',
    messages: ['<p>Sign in at reception and bring your ID card.</p>', '<p>A spare pump is in your van.</p>'],
    documents: [FAULT_CODE_MANUAL],
  },
  {
    name: 'Replace radiator valves',
    customer: 'muller',
    schedule: [0, 13, 1],
    description: '<p>Three valves on the first floor are stuck. Call 20 minutes before you arrive.</p>',
  },
  {
    ...SERVICE,
    customer: 'hotel',
    schedule: [0, 14.5, 2],
    description: '<p>Keep one boiler of the cascade running: the hotel is full.</p>',
    messages: ['<p>The duty manager has the plant room key. Park in the loading bay.</p>'],
    documents: [PLANT_ROOM_DIAGRAM],
  },
  {
    name: 'Dripping relief valve',
    customer: 'gym',
    schedule: [-2, 15.5, 1],
    template: 'repair',
    messages: ['<p>Nobody had the key on the last visit. The owner is there every day after 16:00.</p>'],
  },
  { name: 'Survey for an oil boiler replacement', customer: 'farm', description: '<p>Any afternoon. Call first.</p>' },
  { ...SERVICE, customer: 'dentist', schedule: [1, 8, 1.5] },
  { name: 'Hot water runs cold', customer: 'okafor', schedule: [1, 10.5, 1.5], template: 'repair' },
  { name: 'Fit a room thermostat', customer: 'patel', schedule: [1, 14, 1] },
  {
    name: 'Install and commission a heat pump',
    customer: 'careHome',
    schedule: [2, 8, 32],
    template: 'commissioning',
    description: '<p>Two days. The residents need hot water again by 17:00 on both.</p>',
  },
  { name: 'Pool heat exchanger is noisy', customer: 'hotelSpa', schedule: [4, 9, 2], template: 'repair' },
  { ...SERVICE, customer: 'gym', schedule: [4, 13, 1.5] },
  { ...SERVICE, customer: 'okafor', schedule: [7, 9, 1.5] },
  { ...SERVICE, customer: 'careHome', schedule: [0, 9, 2], userId: COLLEAGUE_USER_ID },
];

const PAST_TASKS: SampleTask[] = [
  { ...SERVICE, customer: 'patel', schedule: [-1, 8.5, 1.5], answers: describeService(1.2, 'good', 'No faults.') },
  {
    name: 'Boiler loses pressure',
    customer: 'dentist',
    schedule: [-1, 11, 2],
    template: 'repair',
    answers: describeRepair('Replaced the expansion vessel and refilled the system.'),
  },
  {
    name: 'No hot water',
    customer: 'bakery',
    schedule: [-128, 7, 2],
    template: 'repair',
    userId: COLLEAGUE_USER_ID,
    answers: describeRepair('Replaced the diverter valve cartridge.'),
  },
  {
    ...SERVICE,
    customer: 'nursery',
    schedule: [-95, 9, 1.5],
    answers: describeService(0.9, 'worn', 'The pump is noisy.'),
  },
  {
    ...SERVICE,
    customer: 'muller',
    schedule: [-210, 13, 1],
    answers: describeService(1.3, 'good', 'Bled the radiators.'),
  },
  {
    ...SERVICE,
    customer: 'bakery',
    schedule: [-364, 8, 1.5],
    answers: describeService(1.1, 'worn', 'Replace the burner door gasket next year.'),
  },
  {
    ...SERVICE,
    customer: 'hotel',
    schedule: [-371, 10, 2],
    userId: COLLEAGUE_USER_ID,
    answers: describeService(1.8, 'good', 'Cleaned both condensate traps.'),
  },
  {
    name: 'Sauna changing room is cold',
    customer: 'hotelSpa',
    schedule: [-60, 14, 1],
    template: 'repair',
    answers: describeRepair('Freed the zone valve of the underfloor heating.'),
  },
];

export const SAMPLE_TASKS = [...CURRENT_TASKS, ...PAST_TASKS];
