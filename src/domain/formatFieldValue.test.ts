import { setTimeZone } from '../../test/support/setTimeZone';
import { formatFieldValue } from './formatFieldValue';

const context = { locale: 'de-DE', translate: (key) => key };

test.each([
  [{ type: 'text' }, null, ''],
  [{ type: 'boolean' }, null, 'worksheet:no'],
  [{ type: 'html' }, '<p>a &lt;b</p><p>c</p>', 'a <b\nc'],
  [{ type: 'integer' }, 2019, '2019'],
  [{ type: 'float', unit: 'bar' }, 0.0125, '0,0125 bar'],
  [{ type: 'float', widget: 'percentage' }, 0.07, '7 %'],
  [{ type: 'monetary', unit: 'EUR' }, 1234.5, '1.234,50 EUR'],
  [{ type: 'duration' }, 1.5, '1:30'],
  [{ type: 'selection', options: [{ id: 'ok', name: 'Gut' }] }, 'ok', 'Gut'],
  [{ type: 'selection', options: [] }, 'removed', 'removed'],
  [
    { type: 'many2many' },
    [
      { id: 1, name: 'Gas' },
      { id: 2, name: 'Öl' },
    ],
    'Gas, Öl',
  ],
  [{ type: 'file' }, { checksum: 'a', fileName: 'Plan.pdf' }, 'Plan.pdf'],
])('a field %j shows %j as %p', (field, value, expected) => {
  expect(formatFieldValue(field, value, context)).toBe(expected);
});

test('T2: a date whose midnight does not exist is unchanged', () => {
  setTimeZone('America/Sao_Paulo');

  expect(formatFieldValue({ type: 'date' }, '2016-10-16', context)).toBe('16. Okt. 2016');
});
