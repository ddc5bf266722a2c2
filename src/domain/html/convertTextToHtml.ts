import { escapeUTF8 } from 'entities';

/** Returns one paragraph that shows `text` literally, with its line breaks. */
export function convertTextToHtml(text: string): string {
  return `<p>${text.split(/\r?\n/).map(escapeUTF8).join('<br>')}</p>`;
}
