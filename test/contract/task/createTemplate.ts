import { createUniqueName, type Administrator, type Values } from '../support/createAdministrator';

/** Designs a worksheet as an administrator does. `fields` are `ir.model.fields` values and `viewBody` is view XML. */
export async function createTemplate(administrator: Administrator, fields: Values[], viewBody: string) {
  const { createRecord, readRecord, searchRecords, updateRecord } = administrator;
  const templateId = await createRecord('worksheet.template', { name: 'Boiler check' });
  const {
    model_id: [modelId],
  } = await readRecord('worksheet.template', templateId, ['model_id']);
  const { model } = await readRecord('ir.model', modelId, ['model']);
  const [view] = await searchRecords('ir.ui.view', [['model', '=', model]], ['id']);

  function createFields(ownerModelId: number, newFields: Values[]) {
    const valuesList = newFields.map((field) => ({ model_id: ownerModelId, field_description: field.name, ...field }));
    return administrator.callMethod('ir.model.fields', 'create', [valuesList]);
  }

  const template = {
    templateId,
    model: model as string,
    addFields: (newFields: Values[]) => createFields(modelId, newFields),
    setViewBody: (body: string) => updateRecord('ir.ui.view', view.id, { arch: `<form><group>${body}</group></form>` }),
    listAnswerRecords: (recordId: number, fieldNames: string[]) =>
      searchRecords(model, [['x_project_task_id', '=', recordId]], fieldNames),

    /** Adds a one2many field, and returns the model of its rows. */
    async addTable(name: string, columns: Values[]) {
      const rowModel = createUniqueName('x_row');
      const rowModelId = await createRecord('ir.model', { name: 'Row', model: rowModel });
      await createRecord('ir.model.access', {
        name: rowModel,
        model_id: rowModelId,
        group_id: await administrator.resolveExternalId('project.group_project_user'),
        perm_read: true,
        perm_write: true,
        perm_create: true,
        perm_unlink: true,
      });
      await createFields(rowModelId, [{ name: 'x_worksheet_id', ttype: 'many2one', relation: model }, ...columns]);
      await createFields(modelId, [{ name, ttype: 'one2many', relation: rowModel, relation_field: 'x_worksheet_id' }]);
      return rowModel;
    },
  };
  await template.addFields(fields);
  await template.setViewBody(viewBody);
  return template;
}
