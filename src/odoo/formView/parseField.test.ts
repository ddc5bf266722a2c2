import { listTemplateFields } from '../../domain/worksheet/template';
import { parseFormView } from './parseFormView';

function parseOneField(description, attributes = '') {
  const arch = `<form><field name="x_value" ${attributes}/></form>`;
  const fields = { x_value: description, x_filename: { type: 'char' } };
  return listTemplateFields(parseFormView({ arch, fields, userId: 6 }))[0];
}

test.each([
  ['char', '', 'text'],
  ['char', 'third_party_widget', 'text'],
  ['text', '', 'multiline'],
  ['float', 'float_time', 'duration'],
  ['float', 'monetary', 'monetary'],
  ['selection', 'priority', 'selection'],
  ['many2one', 'radio', 'many2one'],
  ['many2many', 'many2many_tags', 'many2many'],
  ['many2many', 'many2many_binary', 'unsupported'],
  ['binary', '', 'file'],
  ['binary', 'image', 'image'],
  ['binary', 'signature', 'signature'],
  ['reference', '', 'unsupported'],
  ['constructor', '', 'unsupported'],
])('Odoo type %s with widget %p has type %s', (type, widget, expectedType) => {
  expect(parseOneField({ type }, `widget="${widget}"`).type).toBe(expectedType);
});

test.each([
  { type: 'char', related: 'x_project_task_id.name' },
  { type: 'float', store: false },
  { type: 'float', readonly: true },
  { type: 'float', depends: ['x_pressure'] },
  { type: 'many2many', depends: ['x_pressure'] },
  { type: 'json' },
  undefined,
])('a field described as %j is neither writable nor required', (description) => {
  expect(parseOneField(description, 'required="1"')).toMatchObject({ isWritable: false, required: false });
});

test('a many2many field that depends on its own records through its domain is writable', () => {
  expect(parseOneField({ type: 'many2many', depends: ['x_value.is_company'] }).isWritable).toBe(true);
});

test('x_name is not writable although its description allows it', () => {
  const layout = parseFormView({ arch: '<form><field name="x_name"/></form>', fields: { x_name: { type: 'char' } } });

  expect(listTemplateFields(layout)).toMatchObject([{ isWritable: false }]);
});

test('the description supplies what the view leaves out', () => {
  const field = parseOneField({
    type: 'selection',
    string: 'Zustand',
    help: 'Gesamt',
    required: true,
    selection: [['ok', 'Gut']],
  });

  expect(field).toMatchObject({
    label: 'Zustand',
    help: 'Gesamt',
    required: true,
    options: [{ id: 'ok', name: 'Gut' }],
  });
});

test('the view overrides the description', () => {
  const field = parseOneField(
    { type: 'char', string: 'A', help: 'B', required: true },
    'string="C" help="D" required="0"',
  );

  expect(field).toMatchObject({ label: 'C', help: 'D', required: false });
});

test('a file field names the field for its file name', () => {
  expect(parseOneField({ type: 'binary' }, 'filename="x_filename"').fileNameKey).toBe('x_filename');
});

describe('domains', () => {
  const parseDomainAttribute = (domain) =>
    parseOneField({ type: 'many2one', domain: [['active', '=', true]] }, `domain="${domain}"`);

  test('a constant domain goes to the server whole', () => {
    expect(parseDomainAttribute("['|', ('user_id', '=', uid), ('user_id', '=', False)]").domain).toEqual([
      '|',
      ['user_id', '=', 6],
      ['user_id', '=', false],
    ]);
  });

  test('a condition on another answer becomes a choice filter', () => {
    expect(parseDomainAttribute("['&amp;', ('sale_ok', '=', True), ('categ_id', '=', x_category)]")).toMatchObject({
      domain: [['sale_ok', '=', true]],
      choiceFilters: [{ key: 'categ_id', operator: '=', operand: 'x_category' }],
    });
  });

  test('a condition on the context is left out', () => {
    expect(parseDomainAttribute("[('task_id', '=', context.get('default_x_project_task_id'))]")).toMatchObject({
      domain: [],
      choiceFilters: [],
    });
  });

  test('a disjunction that depends on another answer is left out', () => {
    expect(parseDomainAttribute("['|', ('a', '=', x_category), ('b', '=', 1), ('c', '=', 2)]")).toMatchObject({
      domain: [['c', '=', 2]],
      choiceFilters: [],
    });
  });
});

describe('tables', () => {
  const fields = { x_lines: { type: 'one2many', relation: 'x_line', relation_field: 'x_sheet_id' } };
  const models = {
    x_line: {
      fields: {
        x_sheet_id: { type: 'many2one' },
        x_name: { type: 'char' },
        x_sequence: { type: 'integer' },
        x_photo: { type: 'binary' },
      },
    },
  };
  const createArch = (subviews) => `<form><field name="x_lines">${subviews}</field></form>`;
  const parseTable = (subviews) => listTemplateFields(parseFormView({ arch: createArch(subviews), fields, models }));

  test.each(['list', 'tree', 'form'])('the fields of a %s subview are the columns', (tag) => {
    expect(parseTable(`<${tag}><field name="x_sheet_id"/><field name="x_name"/></${tag}>`)).toMatchObject([
      { type: 'one2many', inverseKey: 'x_sheet_id', columns: [{ key: 'x_name', type: 'text', isWritable: true }] },
    ]);
  });

  test.each(['widget="handle"', 'column_invisible="1"'])('a column with %s is hidden', (attribute) => {
    expect(parseTable(`<list><field name="x_sequence" ${attribute}/></list>`)[0].columns).toMatchObject([
      { invisible: true },
    ]);
  });

  test('a binary column is unsupported', () => {
    expect(parseTable('<list><field name="x_photo" widget="image"/></list>')[0].columns).toMatchObject([
      { type: 'unsupported' },
    ]);
  });

  test('a subview can forbid creating rows', () => {
    expect(parseTable('<list create="false"><field name="x_name"/></list>')[0].forbiddenRowOperations).toEqual([
      'create',
    ]);
  });

  test('a table is not writable without the descriptions of its model', () => {
    const layout = parseFormView({ arch: createArch('<list><field name="x_name"/></list>'), fields });

    expect(listTemplateFields(layout)).toMatchObject([{ type: 'one2many', isWritable: false }]);
  });
});
