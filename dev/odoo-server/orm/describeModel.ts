import { mapValues, omit, pick, pickBy } from 'es-toolkit';

import { checkModelAccess } from './access';
import { Command } from './convertValue';
import type { Environment } from './Environment';
import type { Field, Model, Values } from './Model';
import { filterRecords, getModel } from './registry';

function describeField(field: Field, name: string): Values {
  return {
    name,
    required: false,
    readonly: field.computeValue !== undefined,
    store: !field.computeValue && !field.related,
    depends: field.related ? [field.related] : [],
    ...(field.relation && { domain: [] }),
    ...omit(field, ['getDefault', 'computeValue', 'isCascading']),
  };
}

/** `fields_get`: unknown names are left out, and an empty list selects everything. */
export function describeFields(model: Model, fieldNames: string[] = [], attributes: string[] = []): Values {
  return mapValues(fieldNames.length > 0 ? pick(model.fields, fieldNames) : model.fields, (field, name) => {
    const description = describeField(field, name);
    return attributes.length > 0 ? pick(description, attributes) : description;
  });
}

/** `get_views`: the form view, and the fields that it names on the model and on its one2many comodels. */
export function describeFormView(environment: Environment, model: Model): Values {
  checkModelAccess(environment, model, 'read');
  const [view] = filterRecords(environment, 'ir.ui.view', (row) => row.model === model.name && row.type === 'form');
  const arch = String(view?.arch ?? '<form/>');
  const fieldNames = ['id', ...[...arch.matchAll(/\bname=["'](\w+)/g)].map((match) => String(match[1]))];
  const comodels = Object.values(pick(model.fields, fieldNames))
    .filter((field) => field.type === 'one2many')
    .map((field) => getModel(environment, field.relation));
  return {
    views: { form: { id: view?.id ?? false, model: model.name, arch } },
    models: Object.fromEntries(
      [model, ...comodels].map((viewModel) => [
        viewModel.name,
        {
          fields: mapValues(pick(viewModel.fields, fieldNames), (field, name) =>
            omit(describeField(field, name), ['depends']),
          ),
        },
      ]),
    ),
  };
}

/** `default_get`. */
export function getDefaultValues(environment: Environment, model: Model, fieldNames: string[]): Values {
  const values = mapValues(pick(model.fields, fieldNames), (field, name) => {
    const value = environment.context[`default_${name}`] ?? field.getDefault?.(environment);
    return field.type === 'many2many' && value ? [[Command.SET, 0, value]] : value;
  });
  return pickBy(values, (value) => value !== undefined);
}
