import { parseFormView } from '../../odoo/formView/parseFormView';
import { evaluateWorksheet, listVisibleAnswers } from './worksheetState';

test('a summary leaves out a computed value, which is stale after an offline edit', () => {
  const template = parseFormView({
    arch: '<form><field name="x_pressure"/><field name="x_result"/></form>',
    fields: { x_pressure: { type: 'float' }, x_result: { type: 'char', readonly: true } },
  });
  const values = { x_pressure: 9, x_result: 'Passed' };

  const state = evaluateWorksheet({ worksheetId: '1', template, values, rows: [], signature: null }, 0);

  expect(listVisibleAnswers(state)).toMatchObject([{ field: { key: 'x_pressure' } }]);
});
