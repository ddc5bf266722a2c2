import type { Environment } from '../orm/Environment';
import { ALL_OPERATIONS, type ModelDefinition, type StoredRecord, type Values } from '../orm/Model';
import { OdooException, VALIDATION_ERROR } from '../orm/OdooException';
import { addModels, filterRecords, findRecord } from '../orm/registry';
import { ACTIVE_FIELD, COMPANY_FIELD, defineReferenceModel, NAME_FIELD } from './base';

const EMPLOYEE = defineReferenceModel('hr.employee', 'Employee', {
  active: ACTIVE_FIELD,
  user_id: { type: 'many2one', string: 'User', relation: 'res.users' },
});

function prepareTimesheetValues(environment: Environment, values: Values, line: StoredRecord | null): Values {
  const name = ('name' in values ? values.name : line?.name) || '/';
  if (line) return { ...values, name };
  const [employee] = filterRecords(environment, EMPLOYEE.name, ({ id, user_id }) =>
    values.employee_id ? id === values.employee_id : user_id === (values.user_id ?? environment.userId),
  );
  if (!employee?.active) {
    throw new OdooException(
      VALIDATION_ERROR,
      'Timesheets must be created with an active employee in the selected companies.',
    );
  }
  const project_id = values.project_id || findRecord(environment, 'project.task', values.task_id)?.project_id;
  return { ...values, name, project_id, employee_id: employee.id, user_id: employee.user_id };
}

const TIMESHEET: ModelDefinition = {
  name: 'account.analytic.line',
  label: 'Analytic Line',
  userOperations: ALL_OPERATIONS,
  order: 'date desc, id desc',
  fields: {
    name: NAME_FIELD,
    date: {
      type: 'date',
      string: 'Date',
      required: true,
      getDefault: ({ startDatetime }) => startDatetime.slice(0, 10),
    },
    unit_amount: { type: 'float', string: 'Quantity' },
    task_id: { type: 'many2one', string: 'Task', relation: 'project.task' },
    project_id: { type: 'many2one', string: 'Project', relation: 'project.project' },
    employee_id: { type: 'many2one', string: 'Employee', relation: EMPLOYEE.name },
    user_id: { type: 'many2one', string: 'User', relation: 'res.users' },
    company_id: COMPANY_FIELD,
  },
  isAllowed: (environment, line) => line.user_id === environment.userId,
  prepareValues: prepareTimesheetValues,
};

export function installTimesheets(environment: Environment): void {
  addModels(environment, EMPLOYEE, TIMESHEET);
}
