import fc from 'fast-check';

import { evaluateExpression } from './evaluateExpression';

const scope = {
  state: 'worn',
  count: 3,
  empty: false,
  tags: [4, 5],
  no_tags: [],
  context: { lang: 'de' },
  parent: { id: 7 },
  today: '2027-03-31',
  now: '2027-03-30 23:05:00',
};

test.each([
  ["not state == 'good'", true],
  ["state in ('worn', 'unsafe') and count > 2", true],
  ["state not in ['worn']", false],
  ["'or' in state", true],
  ['1 < count <= 2', false],
  ['empty or count', 3],
  ['empty == 0', true],
  ["empty == ''", false],
  ['empty is None', false],
  ["empty < '2027-01-01'", true],
  ['not no_tags', true],
  ['no_tags == []', true],
  ['len(tags) * 2 - 1', 3],
  ['-7 % count', 2],
  ['tags[-1]', 5],
  ['set(tags).intersection([5, 6])', [5]],
  ["'a' if empty else 'b'", 'b'],
  ["context.get('studio')", null],
  ["context.get('studio', 1)", 1],
  ['parent.id', 7],
  ['true and not false', true],
  ['\n    count == 3\n  and not empty\n', true],
  ['empty and unknown', false],
  ["context_today().strftime('%Y-%m-%d') == today", true],
  ["(context_today() - relativedelta(years=1, months=1)).strftime('%Y-%m-%d')", '2026-02-28'],
  ["(datetime.date.today() + datetime.timedelta(days=1)).strftime('%Y-%m-%d %H:%M:%S')", '2027-04-01 00:00:00'],
  ["datetime.datetime.now().strftime('%H:%M')", '23:05'],
  ["time.strftime('%Y-01-01')", '2027-01-01'],
])('%p is %p', (source, expected) => {
  expect(evaluateExpression(source, scope)).toEqual(expected);
});

test.each([
  'unknown',
  'count ==',
  'count / 0',
  'state - 1',
  'tags[2]',
  '[x for x in tags]',
  "__import__('os')",
  '1); (2',
  "context_today().strftime('%A')",
  'context_today() + relativedelta(day=1)',
  'context_today() + relativedelta(years=10 ** 9)',
  'datetime.datetime.now() + relativedelta(days=1)',
])('%p cannot be evaluated', (source) => {
  expect(evaluateExpression(source, scope)).toBeUndefined();
});

test.each(['constructor', 'context.constructor', "context['__proto__']", 'state.length', 'tags.push(1)'])(
  '%p reaches no JavaScript property',
  (source) => {
    expect(evaluateExpression(source, scope)).toBeUndefined();
  },
);

test('an expression past the length limit cannot be evaluated', () => {
  expect(evaluateExpression(`${'('.repeat(50_000)}1${')'.repeat(50_000)}`, scope)).toBeUndefined();
});

test('a generated boolean expression has the value that it was built with', () => {
  const { expression } = fc.letrec((getArbitrary) => ({
    comparison: fc.integer({ min: 0, max: 6 }).map((limit) => ({ source: `count < ${limit}`, value: 3 < limit })),
    negation: getArbitrary('expression').map(({ source, value }) => ({ source: `not ${source}`, value: !value })),
    combination: fc.array(getArbitrary('expression'), { minLength: 3, maxLength: 3 }).map(([first, second, third]) => ({
      source: `(${first.source} or ${second.source} and ${third.source})`,
      value: first.value || (second.value && third.value),
    })),
    expression: fc.oneof(
      { maxDepth: 3 },
      getArbitrary('comparison'),
      getArbitrary('negation'),
      getArbitrary('combination'),
    ),
  }));

  fc.assert(
    fc.property(expression, ({ source, value }) => evaluateExpression(source, scope) === value),
    { seed: 1, numRuns: 300 },
  );
});

test('no sequence of tokens throws', () => {
  const tokens =
    "state count tags context unknown None 0 1.5 2j 'a' f'{count}' not and or in is if else == < + - * / ** ( ) [ ] { } : , . get len min".split(
      ' ',
    );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...tokens), { maxLength: 7 }), (sequence) => {
      expect(() => evaluateExpression(sequence.join(' '), scope)).not.toThrow();
    }),
    { seed: 1, numRuns: 3000 },
  );
});
