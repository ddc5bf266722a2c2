import { type ChildNode, type Element, isTag, isText, type Text } from 'domhandler';

import { parseHtml } from './parseHtml';
import { splitPreformattedText } from './splitPreformattedText';

const BLOCK_TAG_PATTERN = /^(p|div|h[1-6]|[uod]l|li|d[td]|table|tr|t[hd]|caption|blockquote|pre|section|hr)$/;

export interface TextSegment {
  node: Text;
  /** The node's text without the line breaks and the indentation of the source. */
  text: string;
}

/** One line of the text that an HTML document shows. */
export interface HtmlLine {
  text: string;
  segments: TextSegment[];
  /** The nearest block element around the line. */
  block: Element | null;
  /** The `<br>` that ends the line. */
  lineBreak: Element | null;
}

export function isBlockElement(element: Element): boolean {
  return BLOCK_TAG_PATTERN.test(element.name);
}

export function isHiddenElement(element: Element): boolean {
  return element.name === 'script' || element.name === 'style';
}

function createSegments(nodes: Text[]): TextSegment[] {
  return nodes.map((node, index) => {
    const text = node.data.replace(/[ \t\r\n]+/g, (whitespace, offset: number) => {
      if (!/[\r\n]/.test(whitespace)) return whitespace;
      const startsLine = index === 0 && offset === 0;
      const endsLine = index === nodes.length - 1 && offset + whitespace.length === node.data.length;
      return startsLine || endsLine ? '' : ' ';
    });
    return { node, text };
  });
}

/** Splits `html` at its blocks and `<br>` elements. HTML past the limits of `parseHtml` has no lines. */
export function listHtmlLines(html: string): HtmlLine[] {
  const lines: HtmlLine[] = [];
  let textNodes: Text[] = [];

  function endLine(block: Element | null, lineBreak: Element | null): void {
    const segments = createSegments(textNodes);
    const text = segments.map((segment) => segment.text).join('');
    if (lineBreak || text.trim() !== '') lines.push({ text, segments, block, lineBreak });
    textNodes = [];
  }

  function visitNodes(nodes: ChildNode[], block: Element | null): void {
    // Odoo stores the body of a plain-text e-mail in a <pre>.
    const isPreformatted = block?.name === 'pre';
    const parts = nodes.flatMap((node) => (isPreformatted && isText(node) ? splitPreformattedText(html, node) : node));
    for (const node of parts) {
      if (isText(node)) textNodes.push(node);
      if (!isTag(node) || isHiddenElement(node)) continue;

      if (node.name === 'br') {
        endLine(block, node);
      } else if (isBlockElement(node)) {
        endLine(block, null);
        visitNodes(node.children, node);
        endLine(node, null);
      } else {
        visitNodes(node.children, block);
      }
    }
  }

  visitNodes(parseHtml(html)?.children ?? [], null);
  endLine(null, null);
  return lines;
}
