import type { Environment } from '../orm/Environment';
import { ALL_OPERATIONS, type ModelDefinition, type StoredRecord, type Values } from '../orm/Model';
import { OdooException, VALIDATION_ERROR } from '../orm/OdooException';
import { addModels, filterRecords, findRecord } from '../orm/registry';
import { ACTIVE_FIELD, COMPANY_FIELD, defineReferenceModel, NAME_FIELD } from './base';
import { THREAD_METHODS } from './mail';

const STAGE: ModelDefinition = {
  ...defineReferenceModel('project.task.type', 'Task Stage', {
    active: ACTIVE_FIELD,
    sequence: { type: 'integer', string: 'Sequence' },
    fold: { type: 'boolean', string: 'Folded' },
    project_ids: { type: 'many2many', string: 'Projects', relation: 'project.project' },
    user_id: { type: 'many2one', string: 'Stage Owner', relation: 'res.users' },
  }),
  order: 'sequence, id',
};

const PROJECT: ModelDefinition = {
  ...defineReferenceModel('project.project', 'Project', {
    active: ACTIVE_FIELD,
    task_properties_definition: { type: 'properties_definition', string: 'Task Properties' },
    allow_timesheets: { type: 'boolean', string: 'Timesheets', getDefault: () => true },
    privacy_visibility: { type: 'char', string: 'Visibility', getDefault: () => 'employees' },
  }),
  isAllowed: (_, project) => project.privacy_visibility !== 'followers',
};

function listHistorySteps(html: unknown): string[] {
  return /data-last-history-steps="([\d,]+)"/.exec(String(html))?.[1]?.split(',') ?? [];
}

/** The collaborative editor refuses a description that does not descend from the stored one. */
function checkHistorySteps(task: StoredRecord, description: unknown): void {
  const storedStep = listHistorySteps(task.description).at(-1);
  const incomingSteps = listHistorySteps(description);
  if (!storedStep || incomingSteps.length === 0 || incomingSteps.includes(storedStep)) return;
  throw new OdooException(VALIDATION_ERROR, 'The document was already saved from someone with a different history.');
}

function prepareTaskValues(environment: Environment, values: Values, task: StoredRecord | null): Values {
  if (task) {
    checkHistorySteps(task, values.description);
    return values;
  }
  const [firstStage] = filterRecords(environment, STAGE.name, (stage) =>
    (stage.project_ids as unknown[]).includes(values.project_id),
  );
  return { ...values, stage_id: values.stage_id ?? firstStage?.id };
}

const TASK: ModelDefinition = {
  name: 'project.task',
  label: 'Task',
  userOperations: ALL_OPERATIONS,
  order: 'id desc',
  fields: {
    name: NAME_FIELD,
    active: ACTIVE_FIELD,
    company_id: COMPANY_FIELD,
    description: { type: 'html', string: 'Description' },
    project_id: { type: 'many2one', string: 'Project', relation: PROJECT.name },
    partner_id: { type: 'many2one', string: 'Customer', relation: 'res.partner' },
    user_ids: { type: 'many2many', string: 'Assignees', relation: 'res.users' },
    stage_id: { type: 'many2one', string: 'Stage', relation: STAGE.name },
    task_properties: {
      type: 'properties',
      string: 'Properties',
      definition_record: 'project_id',
      definition_record_field: 'task_properties_definition',
    },
    is_template: { type: 'boolean', string: 'Is Template' },
    has_template_ancestor: { type: 'boolean', string: 'Has Template Ancestor', related: 'is_template' },
    date_deadline: { type: 'datetime', string: 'Deadline' },
    state: {
      type: 'selection',
      string: 'State',
      selection: [
        ['01_in_progress', 'In Progress'],
        ['1_done', 'Done'],
        ['1_canceled', 'Cancelled'],
      ],
      getDefault: () => '01_in_progress',
    },
  },
  isAllowed: (environment, task) =>
    (task.user_ids as number[]).includes(environment.userId) ||
    findRecord(environment, PROJECT.name, task.project_id)?.privacy_visibility !== 'followers',
  prepareValues: prepareTaskValues,
  methods: THREAD_METHODS,
};

export function installProject(environment: Environment): void {
  addModels(environment, STAGE, PROJECT, TASK);
}
