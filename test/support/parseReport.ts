import { getElementsByTagName, textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';

/** Returns what a reader sees in a service report or an export. A row is its label, its detail if any, and its value. */
export function parseReport(html: string) {
  const document = parseDocument(html);
  const listElements = (tagName: string) => getElementsByTagName(tagName, document);
  return {
    text: textContent(listElements('body')),
    taskNames: listElements('h1').map(textContent),
    rows: listElements('tr').map((row) => [
      ...getElementsByTagName('th', row).flatMap((cell) => cell.children.map(textContent)),
      textContent(getElementsByTagName('td', row)),
    ]),
    imageUris: listElements('img').map(({ attribs }) => attribs.src),
    links: listElements('a').map(({ attribs }) => attribs),
  };
}
