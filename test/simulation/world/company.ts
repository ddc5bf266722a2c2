import { COLLEAGUE_USER_ID, TECHNICIAN_USER_ID } from '../../../dev/odoo-server/accounts';
import type { Office } from '../../../dev/odoo-server/office/Office';
import type { Variant } from '../Week';

export const TECHNICIANS = [
  { login: 'tech', userId: TECHNICIAN_USER_ID },
  { login: 'colleague', userId: COLLEAGUE_USER_ID },
];

export const ASSIGNMENTS = [[TECHNICIAN_USER_ID, COLLEAGUE_USER_ID], [TECHNICIAN_USER_ID], [COLLEAGUE_USER_ID]];

export const EQUIPMENT_CODE = 'boiler-1';

/**
 * The dispatcher orders multiples of this quantity, and each technician has products of their own and uses fewer.
 * An order line's quantity thus tells each one's share.
 */
export const DISPATCHER_QUANTITY_UNIT = 1000;

/** The fields that hold the one assignee that `Office` sets, and all assignees. */
const ASSIGNEE_FIELDS = {
  task: ['user_ids', 'user_ids'],
  oca: ['person_id', 'person_ids'],
  planning: ['resource_ids', 'resource_ids'],
};

export interface Template {
  id: number;
  /** No two templates share a field name, and a field's label is its name. */
  fieldNames: string[];
}

/** What the dispatcher has set up in Odoo. */
export interface Company {
  variant: Variant;
  office: Office;
  customerId: number;
  productIds: Map<string, number>;
  templates: Template[];
  /** The models of the templates' table rows. */
  rowModels: string[];
  /** User ids by task record id. An archived or deleted task has none. */
  assignees: Map<number, number[]>;
}

/** The sales order refuses the second product, which is tracked by serial number, so that one goes as a note. */
export function listProductCodes(login: string): string[] {
  return [`valve-${login}`, `pump-${login}`];
}

function createTemplate(office: Office, variant: Variant, name: string): Template {
  const defineField = (suffix: string, attributes: { type: string; widget?: string; columns?: [] | object[] }) => ({
    name: `x_${name}_${suffix}`,
    label: `x_${name}_${suffix}`,
    ...attributes,
  });
  const fields = [defineField('text', { type: 'char' }), defineField('number', { type: 'float' })];
  if (variant === 'task') {
    const columns = [{ name: 'x_cell', label: 'x_cell', type: 'char' }];
    fields.push(defineField('image', { type: 'binary', widget: 'image' }));
    fields.push(defineField('table', { type: 'one2many', columns }));
  }
  if (variant !== 'oca') fields.push(defineField('customer_signature', { type: 'binary', widget: 'signature' }));
  return { id: office.createTemplate({ name, fields }), fieldNames: fields.map((field) => field.name) };
}

function createProduct(office: Office, code: string): number {
  return office.createProduct({
    name: code,
    default_code: code,
    tracking: code.startsWith('pump') ? 'serial' : 'none',
  });
}

export function assignTask({ assignees, office, variant }: Company, recordId: number, userIds: number[]): void {
  const [singleField, multipleField] = ASSIGNEE_FIELDS[variant];
  const assigneeIds = userIds.flatMap((userId) => {
    office.updateTask(recordId, { userId });
    return office.getRecord(office.taskModel, recordId)[singleField];
  });
  office.updateRecord(office.taskModel, recordId, { [multipleField]: [[6, 0, assigneeIds]] });
  assignees.set(recordId, userIds);
}

export function createTask(company: Company, userIds: number[]): void {
  const { customerId, office, templates } = company;
  const recordId = office.createTask({ customerId, templateId: templates[0].id, description: '<p>Service</p>' });
  assignTask(company, recordId, userIds);
}

/** Creates two templates, the products, a task that the technicians share and one task for each of them. */
export function createCompany(office: Office, variant: Variant): Company {
  const customerId = office.createCustomer({ name: 'Sample Bakery' });
  office.createEquipment({ customerId, name: EQUIPMENT_CODE, serial: EQUIPMENT_CODE });
  const productCodes = TECHNICIANS.flatMap(({ login }) => listProductCodes(login));
  const company = {
    variant,
    office,
    customerId,
    productIds: new Map(productCodes.map((code) => [code, createProduct(office, code)])),
    templates: ['service', 'repair'].map((name) => createTemplate(office, variant, name)),
    rowModels: office.listRecords('ir.model', [['model', 'like', '_table']]).map(({ model }) => String(model)),
    assignees: new Map(),
  };
  for (const userIds of ASSIGNMENTS) createTask(company, userIds);
  return company;
}
