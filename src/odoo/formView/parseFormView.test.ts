import { listTemplateFields } from '../../domain/worksheet/template';
import { parseFormView } from './parseFormView';

const fields = {
  x_project_task_id: { type: 'many2one', string: 'Task', relation: 'project.task', required: true },
  x_serial: { type: 'char', string: 'Serial number' },
  x_pressure: { type: 'float', string: 'Pressure' },
  x_leak: { type: 'boolean', string: 'Leak found' },
  x_start: { type: 'date', string: 'Start' },
  x_end: { type: 'date', string: 'End' },
};

function parseSheet(content) {
  return parseFormView({ arch: `<?xml version="1.0"?><form><sheet>${content}</sheet></form>`, fields });
}

function getOutline(content) {
  return parseSheet(content).sections.map((section) => [section.title, ...section.fields.map(({ key }) => key)]);
}

describe('sections', () => {
  test('the columns of a titled group form one section', () => {
    const content =
      '<group string="Boiler"><group><field name="x_serial"/></group><group><field name="x_leak"/></group></group>';

    expect(getOutline(content)).toEqual([['Boiler', 'x_serial', 'x_leak']]);
  });

  test('fields before and after a notebook keep their order', () => {
    const content = `<field name="x_serial"/>
      <notebook><page string="Gas &amp; flue"><field name="x_pressure"/></page><page string="Empty"/></notebook>
      <group><field name="x_leak"/></group>`;

    expect(getOutline(content)).toEqual([
      [null, 'x_serial'],
      ['Gas & flue', 'x_pressure'],
      [null, 'x_leak'],
    ]);
  });

  test.each([
    '<separator string="Checks"/>',
    '<div><h2>\n Checks </h2></div>',
    '<group><separator string="Checks"/></group>',
  ])('%p is the title of the fields that follow', (heading) => {
    expect(getOutline(`${heading}<group><field name="x_leak"/></group>`)).toEqual([['Checks', 'x_leak']]);
  });

  test('a separator ends with its group', () => {
    const content = '<group><separator string="Checks"/><field name="x_leak"/></group><field name="x_serial"/>';

    expect(getOutline(content)).toEqual([
      ['Checks', 'x_leak'],
      [null, 'x_serial'],
    ]);
  });

  test('a group keeps the title of its page', () => {
    const { sections } = parseSheet(
      '<page string="Repair"><group string="Parts"><field name="x_serial"/></group></page>',
    );

    expect(sections).toMatchObject([{ title: 'Parts', parentTitles: ['Repair'] }]);
  });

  test.each(['<h3>Gas</h3><field name="x_leak"/>', '<group string="Gas"><field name="x_leak"/></group>'])(
    'a heading that directly precedes %p is its parent title',
    (content) => {
      expect(parseSheet(`<h2>Safety</h2>${content}`).sections).toMatchObject([
        { title: 'Gas', parentTitles: ['Safety'] },
      ]);
    },
  );

  test('a date range shows both of its fields', () => {
    const content = `<field name="x_start" widget="daterange" options="{'end_date_field': 'x_end'}"/>
      <field name="x_end" invisible="1"/>`;

    expect(getOutline(content)).toEqual([[null, 'x_start', 'x_end']]);
  });

  test('comments, buttons and the chatter contribute nothing', () => {
    const content = `<!-- <field name="x_leak"/> --><button string="Print"><field name="x_pressure"/></button>
      <div class="oe_chatter"><field name="message_ids"/></div>`;

    expect(listTemplateFields(parseSheet(content))).toEqual([]);
  });
});

describe('texts', () => {
  test('inline markup is one static text, at its position', () => {
    const { sections } = parseSheet(
      '<field name="x_leak"/><div class="alert alert-warning">Close the\n <b>gas</b> valve.</div>',
    );

    expect(sections[0].texts).toEqual([
      { text: 'Close the gas valve.', fieldIndex: 1, isWarning: true, invisible: false },
    ]);
  });

  test.each([
    '<label for="x_serial" string="Plate"/><field name="x_serial" nolabel="1"/>',
    '<field name="x_serial"/><label for="x_serial">Plate</label>',
    '<label for="plate" string="Plate"/><field name="x_serial" id="plate"/>',
    '<label for="x_serial"/><field name="x_serial" string="Plate"/>',
  ])('%p replaces the label', (content) => {
    expect(parseSheet(content).sections).toMatchObject([{ fields: [{ label: 'Plate' }], texts: [] }]);
  });

  test.each([
    '<div invisible="1"><label for="x_serial" string="Plate"/></div>',
    '<field name="x_lines"><form><label for="x_serial" string="Plate"/></form></field>',
  ])('the label in %p is not that of the field', (content) => {
    expect(parseSheet(`<field name="x_serial"/>${content}`).sections[0].fields[0].label).toBe('Serial number');
  });

  test.each([
    '<field name="x_leak"/><h3>Do not relight</h3>',
    '<div class="alert alert-danger"><h4>Do not relight</h4></div><field name="x_leak"/>',
  ])('the heading of %p is a static text', (content) => {
    expect(parseSheet(content).sections).toMatchObject([{ title: null, texts: [{ text: 'Do not relight' }] }]);
  });

  test('a short text after a number is its unit', () => {
    const { sections } = parseSheet('<div class="o_row"><field name="x_pressure"/> <span>bar</span></div>');

    expect(sections).toMatchObject([{ fields: [{ unit: 'bar' }], texts: [] }]);
  });
});

describe('visibility', () => {
  test.each([
    `<h1 invisible="context.get('studio') or context.get('default_x_project_task_id')"><field name="x_project_task_id"/></h1>`,
    '<field name="x_project_task_id" invisible="1"/>',
    '<group string="Internal" invisible="True"><field name="x_project_task_id"/></group>',
    '<div class="d-none">Task <field name="x_project_task_id"/></div>',
  ])('the field of %p is in no section', (content) => {
    expect(parseSheet(content)).toMatchObject({ sections: [], hiddenFields: [{ key: 'x_project_task_id' }] });
  });

  test('a field inherits the modifiers of its containers', () => {
    const content = `<div invisible="not x_leak" readonly="x_pressure &gt; 3" required="1">
      <field name="x_serial" invisible="x_pressure == 0"/></div>`;

    expect(listTemplateFields(parseSheet(content))).toMatchObject([
      { invisible: ['not x_leak', 'x_pressure == 0'], readonly: 'x_pressure > 3', required: true },
    ]);
  });

  test('a repeated field is shown once', () => {
    expect(getOutline('<field name="x_serial"/><field name="x_serial"/>')).toEqual([[null, 'x_serial']]);
  });

  test('a field keeps each occurrence that has a condition', () => {
    const content = '<field name="x_serial" invisible="x_leak"/><field name="x_serial" invisible="not x_leak"/>';

    expect(getOutline(content)).toEqual([[null, 'x_serial', 'x_serial']]);
  });
});

test.each([
  ['MAX_ARCH_LENGTH', `<form>${' '.repeat(2_000_000)}</form>`],
  ['MAX_ARCH_DEPTH', `<form>${'<div>'.repeat(100_000)}`],
  ['MAX_ELEMENT_COUNT', `<form>${'<br/>'.repeat(20_000)}</form>`],
  ['MAX_MODIFIER_LENGTH', `<form><div invisible="${'x_leak or '.repeat(2000)}x_leak"/></form>`],
  [
    'MAX_LAYOUT_LENGTH',
    `<form><div invisible="${'x_leak or '.repeat(900)}x_leak">${'<p>Text</p>'.repeat(9000)}</div></form>`,
  ],
  ['expected form', '<html>Bad gateway</html>'],
])('a view is refused with a message that contains %p', (expectedText, arch) => {
  expect(() => parseFormView({ arch, fields })).toThrow(expectedText);
});
