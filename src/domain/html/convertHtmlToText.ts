import { listHtmlLines } from './listHtmlLines';

/** Returns the text that `html` shows, with one line for each block or `<br>`. */
export function convertHtmlToText(html: string): string {
  return listHtmlLines(html)
    .map((line) => line.text)
    .join('\n');
}
