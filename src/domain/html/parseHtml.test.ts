import { removeExcessImages } from './parseHtml';

function createHtml(imageLength: number) {
  return `<p>Gate code 4711</p><img src="data:image/png;base64,${'A'.repeat(imageLength)}">`;
}

test('HTML with a 3 MB inline image keeps its text and loses the image', () => {
  expect(removeExcessImages(createHtml(3_000_000))).toBe('<p>Gate code 4711</p><img src="data:,">');
});

test('HTML within the length limit keeps its inline image', () => {
  expect(removeExcessImages(createHtml(4))).toBe('<p>Gate code 4711</p><img src="data:image/png;base64,AAAA">');
});
