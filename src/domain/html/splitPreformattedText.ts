import { type ChildNode, Element, Text } from 'domhandler';
import { decodeHTML } from 'entities';

/** Splits a text `node` of a `<pre>` into its lines and a `<br>` for each newline, with their offsets in `html`. */
export function splitPreformattedText(html: string, node: Text): ChildNode[] {
  const nodeOffset = node.startIndex ?? 0;
  const source = html.slice(nodeOffset, (node.endIndex ?? 0) + 1);
  return [...source.matchAll(/(\r?\n)|[^\r\n]+/g)].map((match) => {
    const [partSource, newline] = match;
    const part = newline ? new Element('br', {}) : new Text(decodeHTML(partSource));
    part.startIndex = nodeOffset + match.index;
    part.endIndex = part.startIndex + partSource.length - 1;
    return part;
  });
}
