import { areValuesEquivalent } from './areValuesEquivalent';

test.each([
  ['html', 'pressure < 3 & temp > 5', '<p>pressure &lt; 3 &amp; temp &gt; 5</p>'],
  ['html', '<p>a<br/>b&nbsp;&quot;q&quot;</p>', '<p>a<br>b&nbsp;"q"</p>'],
  ['html', 'text<p>b</p>', '<p>text</p>\n<p>b</p>'],
  ['html', "<P CLASS='x' onclick='f()'>a<script>f()</script><b>open", '<p class="x">a<b>open</b></p>'],
  ['html', '<p>a</p>', '<div data-oe-version="2.0" data-last-history-steps="17">a</div>'],
  ['html', '<p style="color: red;">a</p>', '<p style="color:red">a</p>'],
  ['html', null, '<p><br></p>'],
  ['text', '', null],
  ['multiline', 'a\r\nb', 'a\nb'],
  ['float', null, 0],
  ['float', 0.1 + 0.2, 0.3],
  ['boolean', null, false],
  ['datetime', 1_800_000_000_400, 1_800_000_000_000],
  ['many2one', { id: 1, name: 'Boiler' }, { id: 1, name: 'Kessel' }],
  ['many2many', [], null],
  ['many2many', [{ id: 1 }, { id: 2 }], [{ id: 2 }, { id: 1 }]],
  ['image', { checksum: 'ab', fileName: 'photo.jpg' }, { checksum: 'ab', fileName: 'x_photo' }],
])('%s values %j and %j are equivalent', (type, first, second) => {
  expect(areValuesEquivalent({ type }, first, second)).toBe(true);
});

test.each([
  ['html', '<p>a</p>', '<p><b>a</b></p>'],
  ['html', '<p>a b</p>', '<p>a</p><p>b</p>'],
  ['html', '<ul><li>a</li></ul>', '<ul><li class="o_checked">a</li></ul>'],
  ['html', '<a href="/1">a</a>', '<a href="/2">a</a>'],
  ['html', null, '<p><img src="/web/image/1"></p>'],
  ['text', 'a', 'A'],
  ['float', 2.5, -2.5],
  ['float', null, 0.001],
  ['selection', null, '0'],
  ['image', { checksum: 'ab' }, { checksum: 'cd' }],
])('%s values %j and %j differ', (type, first, second) => {
  expect(areValuesEquivalent({ type }, first, second)).toBe(false);
});

test.each([
  [2.675, 2.68],
  [-1.005, -1.01],
])('%d is equivalent to %d, which Odoo stores for it with two decimal digits', (typedValue, storedValue) => {
  expect(areValuesEquivalent({ type: 'float', decimalDigitCount: 2 }, typedValue, storedValue)).toBe(true);
});
