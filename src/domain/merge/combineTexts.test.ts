import { combineTexts } from './combineTexts';

test('single-line texts are joined on one line', () => {
  expect(combineTexts({ type: 'text' }, 'server', 'local')).toBe('server / local');
});

test('a line that both texts have appears once', () => {
  expect(combineTexts({ type: 'multiline' }, 'base\nserver', 'base\nlocal')).toBe('base\nserver\nlocal');
});

test("the server's markup is kept", () => {
  const combinedHtml = combineTexts({ type: 'html' }, '<h1>base</h1><img src="x">', '<h1>base</h1><p>a &lt; b</p>');

  expect(combinedHtml).toBe('<h1>base</h1><img src="x"><p>a &lt; b</p>');
});

test('selection values cannot be combined', () => {
  expect(combineTexts({ type: 'selection' }, 'good', 'worn')).toBeNull();
});
