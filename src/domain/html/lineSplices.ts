import { type ChildNode, type Element, isTag } from 'domhandler';
import { existsOne, textContent } from 'domutils';
import { escapeUTF8 } from 'entities';

import { type HtmlLine, isBlockElement } from './listHtmlLines';

/** Replaces the HTML source from `start` up to but excluding `end`. */
export interface Splice {
  start: number;
  end: number;
  source: string;
}

/** A block that can be added or removed without changing a structure around it, unlike a table cell. */
function isParagraph(block: Element | null): block is Element {
  return block !== null && /^(p|li|h[1-6])$/.test(block.name) && !existsOne(isBlockElement, block.children);
}

/** Whether inline content precedes `node`, so that removing `node` could join two lines. */
function followsInlineContent({ prev }: ChildNode): boolean {
  if (!prev) return false;
  return isTag(prev) ? !isBlockElement(prev) : textContent(prev).trim() !== '' || followsInlineContent(prev);
}

function replaceNode(node: ChildNode, source: string): Splice {
  return { start: node.startIndex ?? 0, end: (node.endIndex ?? 0) + 1, source };
}

function insertAfterNode(node: ChildNode, source: string): Splice {
  const { end } = replaceNode(node, source);
  return { start: end, end, source };
}

function countCommonCharacters(first: string[], second: string[]): number {
  const differenceIndex = first.findIndex((character, index) => character !== second[index]);
  return (differenceIndex === -1 ? first : first.slice(0, differenceIndex)).join('').length;
}

export function createBlocks(tagName: 'p' | 'li', texts: string[]): string {
  return texts.map((text) => `<${tagName}>${text.trim() === '' ? '<br>' : escapeUTF8(text)}</${tagName}>`).join('');
}

export function insertLinesAfter({ block, lineBreak, segments }: HtmlLine, texts: string[]): Splice {
  if (lineBreak) return insertAfterNode(lineBreak, texts.map((text) => `${escapeUTF8(text)}<br>`).join(''));
  if (isParagraph(block)) return insertAfterNode(block, createBlocks(block.name === 'li' ? 'li' : 'p', texts));

  const lastSegment = segments.at(-1);
  if (!lastSegment) throw new RangeError('line has neither segments nor a lineBreak');
  return insertAfterNode(lastSegment.node, createBlocks('p', texts));
}

/** Removes the line's text, and its paragraph if that holds nothing else. */
export function removeLine({ block, lineBreak, segments }: HtmlLine): Splice[] {
  const textNodes = segments.map((segment) => segment.node);
  const isBlockRemovable =
    isParagraph(block) &&
    !followsInlineContent(block) &&
    textContent(block) === textContent(textNodes) &&
    !existsOne((element) => element.children.length === 0 && element !== lineBreak, block.children);
  const nodes = isBlockRemovable ? [block] : [...textNodes, ...(lineBreak ? [lineBreak] : [])];
  return nodes.map((node) => replaceNode(node, ''));
}

/** Keeps the markup of the line's unchanged start and end. New text takes the markup of the text that it replaces. */
export function replaceLine(line: HtmlLine, newText: string): Splice[] {
  if (line.lineBreak && line.segments.length === 0) return [replaceNode(line.lineBreak, `${escapeUTF8(newText)}<br>`)];

  const changeStart = countCommonCharacters([...line.text], [...newText]);
  const suffixLength = countCommonCharacters(
    [...line.text.slice(changeStart)].reverse(),
    [...newText.slice(changeStart)].reverse(),
  );
  const changeEnd = line.text.length - suffixLength;
  let insertedText = newText.slice(changeStart, newText.length - suffixLength);
  let offset = 0;

  return line.segments.flatMap(({ node, text }, index) => {
    const isLast = index === line.segments.length - 1;
    const takesInsertion = isLast || changeStart < offset + text.length;
    const segmentText =
      text.slice(0, Math.max(0, changeStart - offset)) +
      (takesInsertion ? insertedText : '') +
      text.slice(Math.max(0, changeEnd - offset));
    if (takesInsertion) insertedText = '';
    offset += text.length;

    // A blank line without a <br> would not be displayed.
    const lineEnd = isLast && !line.lineBreak && newText.trim() === '' ? '<br>' : '';
    return segmentText === text && !lineEnd ? [] : replaceNode(node, escapeUTF8(segmentText) + lineEnd);
  });
}
