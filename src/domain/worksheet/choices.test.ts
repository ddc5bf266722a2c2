import { evaluateChoiceFilters, filterChoices } from './choices';

const choices = [
  { id: 1, name: 'Valve', filterValues: { brand_id: 7, tag_ids: [1, 2] } },
  { id: 2, name: 'Pump', filterValues: { brand_id: 8, tag_ids: [3] } },
  { id: 3, name: 'Seal', filterValues: { brand_id: false, tag_ids: [] } },
];

test.each([
  ['brand_id', '=', 7, [1]],
  ['brand_id', '=', false, [3]],
  ['brand_id', '=?', false, [1, 2, 3]],
  ['brand_id', '!=', 7, [2, 3]],
  ['brand_id', '<', 8, [1]],
  ['brand_id', '>=', 8, [2]],
  ['brand_id', '<', false, [1, 2, 3]],
  ['tag_ids', 'in', [2, 3], [1, 2]],
  ['tag_ids', 'in', [], []],
  ['tag_ids', 'not in', [2], [2, 3]],
])('%s %s %j selects the choices %j', (key, operator, operand, expectedIds) => {
  expect(filterChoices(choices, [{ key, operator, operand }]).map(({ id }) => id)).toEqual(expectedIds);
});

test('a filter with an unknown operand is left out', () => {
  expect(evaluateChoiceFilters([{ key: 'brand_id', operator: '=', operand: 'x_brand' }], {})).toEqual([]);
});
