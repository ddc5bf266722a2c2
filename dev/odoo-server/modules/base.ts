import { isDocumentAllowed } from '../orm/access';
import type { Environment } from '../orm/Environment';
import { defineMethod, type Field, type ModelDefinition, type StoredRecord, type Values } from '../orm/Model';
import { OdooException, VALUE_ERROR } from '../orm/OdooException';
import { addModels, findRecord } from '../orm/registry';
import { createRecord } from '../orm/writeRecords';

export const NAME_FIELD: Field = { type: 'char', string: 'Name', required: true };
export const ACTIVE_FIELD: Field = { type: 'boolean', string: 'Active', getDefault: () => true };
export const COMPANY_FIELD: Field = {
  type: 'many2one',
  string: 'Company',
  relation: 'res.company',
  getDefault: () => 1,
};

const GROUP_EXTERNAL_IDS = [
  'base.group_user',
  'project.group_project_user',
  'hr_timesheet.group_hr_timesheet_user',
  'stock.group_stock_user',
];

/** Defines a model with a name, which technicians can only read. */
export function defineReferenceModel(name: string, label: string, fields: Record<string, Field> = {}): ModelDefinition {
  return { name, label, userOperations: ['read'], fields: { name: NAME_FIELD, ...fields } };
}

/** Creates a record with an external id, as a module's data file does. */
export function createModuleRecord(
  environment: Environment,
  externalId: string,
  modelName: string,
  values: Values,
): void {
  environment.registry.externalIds.set(externalId, { modelName, id: createRecord(environment, modelName, values) });
}

function getCommercialPartnerId(environment: Environment, partner: StoredRecord): number {
  const parent = findRecord(environment, 'res.partner', partner.parent_id);
  return parent && !partner.is_company ? getCommercialPartnerId(environment, parent) : partner.id;
}

function getPartnerDisplayName(environment: Environment, partner: StoredRecord): unknown {
  const parent = findRecord(environment, 'res.partner', partner.parent_id);
  return parent && !partner.is_company ? `${parent.name}, ${partner.name}` : partner.name;
}

const PARTNER = defineReferenceModel('res.partner', 'Contact', {
  display_name: { type: 'char', string: 'Display Name', computeValue: getPartnerDisplayName },
  active: ACTIVE_FIELD,
  is_company: { type: 'boolean', string: 'Is a Company' },
  parent_id: { type: 'many2one', string: 'Related Company', relation: 'res.partner' },
  commercial_partner_id: {
    type: 'many2one',
    string: 'Commercial Entity',
    relation: 'res.partner',
    computeValue: getCommercialPartnerId,
  },
  user_ids: { type: 'one2many', string: 'Users', relation: 'res.users', relation_field: 'partner_id' },
  phone: { type: 'char', string: 'Phone' },
  email: { type: 'char', string: 'Email' },
  street: { type: 'char', string: 'Street' },
  street2: { type: 'char', string: 'Street2' },
  zip: { type: 'char', string: 'Zip' },
  city: { type: 'char', string: 'City' },
  country_id: { type: 'many2one', string: 'Country', relation: 'res.country' },
  partner_latitude: { type: 'float', string: 'Geo Latitude', digits: [10, 7] },
  partner_longitude: { type: 'float', string: 'Geo Longitude', digits: [10, 7] },
});

const USER: ModelDefinition = {
  ...defineReferenceModel('res.users', 'User', {
    active: ACTIVE_FIELD,
    login: { type: 'char', string: 'Login', required: true },
    password: { type: 'char', string: 'Password' },
    totp_secret: { type: 'char', string: 'TOTP Secret' },
    email: { type: 'char', string: 'Email' },
    lang: { type: 'char', string: 'Language', getDefault: () => 'en_US' },
    tz: { type: 'char', string: 'Timezone' },
    partner_id: { type: 'many2one', string: 'Related Partner', relation: 'res.partner' },
    company_id: COMPANY_FIELD,
    company_ids: { type: 'many2many', string: 'Companies', relation: 'res.company', getDefault: () => [1] },
    group_ids: { type: 'many2many', string: 'Groups', relation: 'res.groups' },
  }),
  prepareValues: (environment, values, user) =>
    user ? values : { ...values, partner_id: createRecord(environment, 'res.partner', { name: values.name }) },
};

const EXTERNAL_ID: ModelDefinition = {
  name: 'ir.model.data',
  label: 'Model Data',
  userOperations: [],
  fields: {},
  methods: {
    check_object_reference: defineMethod<{ module: string; xml_id: string; raise_on_access_error?: boolean }>(
      ['module', 'xml_id', 'raise_on_access_error'],
      (environment, _, { module, xml_id }) => {
        const reference = environment.registry.externalIds.get(`${module}.${xml_id}`);
        if (!reference || !findRecord(environment, reference.modelName, reference.id)) {
          throw new OdooException(VALUE_ERROR, `External ID not found in the system: ${module}.${xml_id}`);
        }
        return [reference.modelName, isDocumentAllowed(environment, reference.modelName, reference.id) && reference.id];
      },
    ),
  },
};

export function installBase(environment: Environment): void {
  addModels(
    environment,
    PARTNER,
    USER,
    EXTERNAL_ID,
    defineReferenceModel('res.company', 'Company'),
    defineReferenceModel('res.country', 'Country', { code: { type: 'char', string: 'Country Code' } }),
    defineReferenceModel('res.currency', 'Currency'),
    defineReferenceModel('res.groups', 'Access Group'),
  );
  createModuleRecord(environment, 'base.main_company', 'res.company', { name: 'Sample Heating Company' });
  createModuleRecord(environment, 'base.USD', 'res.currency', { name: 'USD' });
  for (const name of GROUP_EXTERNAL_IDS) createModuleRecord(environment, name, 'res.groups', { name });
}
