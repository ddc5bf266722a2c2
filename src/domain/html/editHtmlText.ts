import { diffArrays } from 'diff';

import { createBlocks, insertLinesAfter, removeLine, replaceLine, type Splice } from './lineSplices';
import { type HtmlLine, listHtmlLines } from './listHtmlLines';

/** Consecutive lines that were replaced, from `startIndex` up to but excluding `endIndex`. */
interface Hunk {
  startIndex: number;
  endIndex: number;
  newTexts: string[];
}

/**
 * Returns `html` changed to show `newText`, an edited form of `convertHtmlToText(html)`.
 * It rewrites only the source of the text that differs, so formatting, links, images and tables stay as they are.
 */
export function editHtmlText(html: string, newText: string): string {
  const lines = listHtmlLines(html);
  const oldTexts = lines.map((line) => line.text);
  const newTexts = newText === '' ? [] : newText.split(/\r?\n/);
  if (oldTexts.join('\n') === newTexts.join('\n')) return html;

  const splices = listHunks(oldTexts, newTexts).flatMap((hunk) => createSplices(html, lines, hunk));
  return splices.reduceRight(
    (result, { start, end, source }) => result.slice(0, start) + source + result.slice(end),
    html,
  );
}

function listHunks(oldTexts: string[], newTexts: string[]): Hunk[] {
  let hunk: Hunk = { startIndex: 0, endIndex: 0, newTexts: [] };
  const hunks = [hunk];
  for (const { added, removed, value } of diffArrays(oldTexts, newTexts)) {
    if (added) {
      hunk.newTexts = hunk.newTexts.concat(value);
    } else if (removed) {
      hunk.endIndex += value.length;
    } else {
      const index = hunk.endIndex + value.length;
      hunk = { startIndex: index, endIndex: index, newTexts: [] };
      hunks.push(hunk);
    }
  }
  return hunks;
}

function createSplices(html: string, lines: HtmlLine[], { startIndex, endIndex, newTexts }: Hunk): Splice[] {
  const splices = lines.slice(startIndex, endIndex).flatMap((line, index) => {
    const text = newTexts[index];
    return text === undefined ? removeLine(line) : replaceLine(line, text);
  });
  const addedTexts = newTexts.slice(endIndex - startIndex);
  if (addedTexts.length === 0) return splices;

  const previousLine = lines[endIndex - 1];
  if (previousLine && endIndex < lines.length) return [...splices, insertLinesAfter(previousLine, addedTexts)];
  const offset = endIndex === lines.length ? html.length : 0;
  return [...splices, { start: offset, end: offset, source: createBlocks('p', addedTexts) }];
}
