import { MAX_PROPERTY_COUNT, parsePropertyDefinitions } from './parsePropertyDefinitions';

function parseField(definition: object) {
  return parsePropertyDefinitions([{ name: 'a1', string: 'Label', ...definition }], 7).sections[0].fields[0];
}

test.each([
  ['char', 'text'],
  ['text', 'multiline'],
  ['monetary', 'monetary'],
  ['signature', 'signature'],
])('a %s property is an optional %s field', (type, expectedType) => {
  expect(parseField({ type })).toMatchObject({
    key: 'a1',
    label: 'Label',
    type: expectedType,
    required: false,
    isWritable: true,
  });
});

test('a separator starts a section', () => {
  const { sections } = parsePropertyDefinitions([
    { name: 'a', type: 'char' },
    { name: 'b', type: 'separator', string: 'Readings' },
    { name: 'c', type: 'float' },
  ]);

  expect(sections).toMatchObject([
    { title: null, fields: [{ key: 'a' }] },
    { title: 'Readings', fields: [{ key: 'c' }] },
  ]);
});

test('a selection has its options', () => {
  expect(parseField({ type: 'selection', selection: [['k', 'Worn']] }).options).toEqual([{ id: 'k', name: 'Worn' }]);
});

test('tags are a many2many field with fixed options', () => {
  expect(parseField({ type: 'tags', tags: [['gas', 'Gas', 3]] })).toMatchObject({
    type: 'many2many',
    options: [{ id: 'gas', name: 'Gas' }],
  });
});

test('a relational property has its model and its evaluated domain', () => {
  const field = parseField({ type: 'many2one', comodel: 'res.partner', domain: "[('user_id', '=', uid)]" });

  expect(field).toMatchObject({ relation: 'res.partner', domain: [['user_id', '=', 7]] });
});

test('a suffix is the unit', () => {
  expect(parseField({ type: 'float', suffix: 'bar' }).unit).toBe('bar');
});

test.each([
  [{ type: 'float', default: 1.5 }, 1.5],
  [{ type: 'char', default: false }, null],
  [{ type: 'date', default: 'tomorrow' }, null],
  [
    { type: 'many2one', comodel: 'res.partner', default: [3, 'Ann'] },
    { id: 3, name: 'Ann' },
  ],
])('the default of %j is %j', (definition, expectedValue) => {
  expect(parseField(definition).defaultValue).toEqual(expectedValue);
});

test.each([{ type: 'geolocation' }, { type: 'many2one', comodel: false }])(
  '%j is unsupported and never written',
  (definition) => {
    expect(parseField(definition)).toMatchObject({ type: 'unsupported', isWritable: false });
  },
);

test("Odoo's empty value gives no sections", () => {
  expect(parsePropertyDefinitions(false)).toEqual({ sections: [] });
});

test('a definition without a name is refused', () => {
  expect(() => parsePropertyDefinitions([{ type: 'char' }])).toThrow(RangeError);
});

test('more than MAX_PROPERTY_COUNT definitions are refused', () => {
  const definitions = Array.from({ length: MAX_PROPERTY_COUNT + 1 }, (_, index) => ({
    name: `p${index}`,
    type: 'char',
  }));

  expect(() => parsePropertyDefinitions(definitions)).toThrow(RangeError);
});
