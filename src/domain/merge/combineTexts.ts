import { difference } from 'es-toolkit';

import type { FieldDefinition, FieldValue } from '../field';
import { convertHtmlToText } from '../html/convertHtmlToText';
import { createBlocks } from '../html/lineSplices';

function listAddedLines(serverText: string, localText: string): string[] {
  return difference(localText.split(/\r?\n/), ['', ...serverText.split(/\r?\n/)]);
}

/**
 * Returns `serverValue` followed by the lines of `localValue` that it lacks.
 * Returns `null` unless both values are text.
 */
export function combineTexts(field: FieldDefinition, serverValue: FieldValue, localValue: FieldValue): string | null {
  if (typeof serverValue !== 'string' || typeof localValue !== 'string') return null;
  switch (field.type) {
    case 'text':
      return `${serverValue} / ${localValue}`;
    case 'multiline':
      return [serverValue, ...listAddedLines(serverValue, localValue)].join('\n');
    case 'html':
      return (
        serverValue + createBlocks('p', listAddedLines(convertHtmlToText(serverValue), convertHtmlToText(localValue)))
      );
    default:
      return null;
  }
}
