import fc from 'fast-check';

import { convertHtmlToText } from './convertHtmlToText';
import { convertTextToHtml } from './convertTextToHtml';
import { editHtmlText } from './editHtmlText';

const IMAGE = '<p><img src="/web/image/7" alt=""></p>';
const LINK = '<p>See <a href="https://example.com/a?b=1&amp;c=2">the manual</a> first</p>';
const TABLE = '<table class="table"><tbody><tr><td>Flow</td><td><p>55&nbsp;°C</p></td></tr></tbody></table>';
const CHECKLIST = '<ul class="o_checklist">\n  <li class="o_checked">Isolate</li>\n  <li>Drain</li>\n</ul>';
const PREFORMATTED = '<pre>Tom &amp; Co\r\n\n  Gate 12</pre>';

test('editing one block keeps the source of images, links and tables', () => {
  const html = `<p>Old</p>${IMAGE}${LINK}${TABLE}`;

  const editedHtml = editHtmlText(html, convertHtmlToText(html).replace('Old', 'New'));

  expect(editedHtml).toBe(`<p>New</p>${IMAGE}${LINK}${TABLE}`);
});

test('editing the end of a line keeps its link', () => {
  expect(editHtmlText(LINK, 'See the manual later')).toBe(LINK.replace('first', 'later'));
});

test('editing a table cell keeps the table', () => {
  expect(editHtmlText(TABLE, 'Return\n55\u00a0°C')).toBe(TABLE.replace('Flow', 'Return'));
});

test('a line added inside a list becomes a list item', () => {
  expect(editHtmlText('<ul><li>a</li><li>c</li></ul>', 'a\nb\nc')).toBe('<ul><li>a</li><li>b</li><li>c</li></ul>');
});

test('removing a line removes its paragraph', () => {
  expect(editHtmlText('<p>a</p><p><b>b</b></p><p>c</p>', 'a\nc')).toBe('<p>a</p><p>c</p>');
});

test('removing the text beside an image keeps the image', () => {
  expect(editHtmlText('<p>a<img src="x"></p>', '')).toBe('<p><img src="x"></p>');
});

test('editing a line of preformatted text keeps its other lines', () => {
  expect(editHtmlText(PREFORMATTED, 'Tom & Co\n\n  Gate 34')).toBe(PREFORMATTED.replace('12', '34'));
});

test('I7: typed markup stays text', () => {
  expect(editHtmlText('', 'a <b c & "d"\ne')).toBe('<p>a &lt;b c &amp; &quot;d&quot;</p><p>e</p>');
});

test('HTML past the nesting limit is kept, and the text is appended', () => {
  const html = `${'<div>'.repeat(100_000)}deep`;

  expect(editHtmlText(html, 'note')).toBe(`${html}<p>note</p>`);
});

describe('for generated documents', () => {
  const blocks = [
    IMAGE,
    LINK,
    TABLE,
    CHECKLIST,
    PREFORMATTED,
    '<p><br></p>',
    '<p>a<br><i>b<br>c</i></p>',
    '<div>d<p>e</p>f</div>',
  ];
  const htmlArbitrary = fc.array(fc.constantFrom(...blocks), { maxLength: 6 }).map((parts) => parts.join(''));
  const lineArbitrary = fc.oneof(
    fc.constantFrom(...blocks.flatMap((block) => convertHtmlToText(block).split('\n'))),
    fc.string({ unit: fc.constantFrom(...'ab <>&"/🔧🔩') }).map((line) => line.trim()),
  );
  const textArbitrary = fc.array(lineArbitrary, { maxLength: 8 }).map((lines) => lines.join('\n'));

  test('the edited HTML shows the new text', () => {
    fc.assert(
      fc.property(htmlArbitrary, textArbitrary, (html, text) => {
        expect(convertHtmlToText(editHtmlText(html, text))).toBe(text);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('unchanged text leaves the source unchanged', () => {
    fc.assert(
      fc.property(htmlArbitrary, (html) => {
        expect(editHtmlText(html, convertHtmlToText(html))).toBe(html);
      }),
      { seed: 1 },
    );
  });

  test('no edit adds or removes an image or a table cell', () => {
    fc.assert(
      fc.property(htmlArbitrary, textArbitrary, (html, text) => {
        expect(editHtmlText(html, text).match(/<(img|td)/g)).toEqual(html.match(/<(img|td)/g));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('text converted to HTML converts back', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(convertHtmlToText(convertTextToHtml(text.trim()))).toBe(text.trim());
      }),
      { seed: 1 },
    );
  });
});
