import {
  RenderHTML,
  type CustomBlockRenderer,
  type DomVisitorCallbacks,
  type MixedStyleRecord,
} from '@native-html/render';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { convertHtmlToText } from '../../domain/html/convertHtmlToText';
import { isHtmlWithinLimits, removeExcessImages } from '../../domain/html/parseHtml';
import { isSafeUrl } from '../../domain/links';
import type { TaskId } from '../../domain/task';
import { useExternalApps } from '../hooks/useExternalApps';
import { MAX_FONT_SCALE, SPACING, TEXT_STYLES, useColors, type Colors } from '../theme/theme';
import { HtmlImage } from './HtmlImage';
import { Notice } from './Notice';
import { Text } from './Text';

/** Each element becomes a native view. HTML with more tags is shown as plain text, cut at `MAX_PLAIN_TEXT_LENGTH`. */
const MAX_TAG_COUNT = 2000;
const MAX_PLAIN_TEXT_LENGTH = 20_000;

const IGNORED_TAGS = 'base embed head iframe link math meta object script style svg template title'.split(' ');
const RENDERED_TAGS = [
  ...'a b br code del em i img s span strong u'.split(' '),
  ...'blockquote body div h1 h2 h3 h4 h5 h6 hr html li ol p pre section ul'.split(' '),
  ...'table tbody td tfoot th thead tr'.split(' '),
];

const DOM_VISITORS: DomVisitorCallbacks = {
  onElement(element) {
    // The renderer drops the text of a tag that it does not know, such as the `font` that Odoo's editor writes.
    if (!RENDERED_TAGS.includes(element.name)) element.name = 'span';
    if (element.name === 'a' && !isSafeUrl(element.attribs.href ?? '')) element.name = 'span';
  },
};

const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE, selectable: true };

function createTagStyles(colors: Colors): MixedStyleRecord {
  const block = { marginTop: 0, marginBottom: SPACING.xs };
  const heading = { ...block, fontSize: TEXT_STYLES.heading.fontSize };
  const cell = { borderWidth: 1, borderColor: colors.divider, padding: SPACING.xs };
  return {
    ...Object.fromEntries(['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((tag) => [tag, heading])),
    ...Object.fromEntries(['p', 'ol', 'ul', 'table'].map((tag) => [tag, block])),
    td: cell,
    th: cell,
    a: { color: colors.link, textDecorationColor: colors.link },
    body: { ...TEXT_STYLES.body, color: colors.text },
  };
}

/** Renders HTML from the server. It runs no script, loads nothing from the network and ignores inline styles. */
export const HtmlView = memo(function HtmlView({ html, taskId }: { html: string; taskId: TaskId }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const { openUrl } = useExternalApps();
  const tagsStyles = useMemo(() => createTagStyles(colors), [colors]);
  const renderersProps = useMemo(() => ({ a: { onPress: (_event: unknown, url: string) => openUrl(url) } }), [openUrl]);
  const renderers = useMemo<{ img: CustomBlockRenderer }>(
    () => ({
      img: ({ tnode }) => (
        <HtmlImage taskId={taskId} source={tnode.attributes.src ?? ''} altText={tnode.attributes.alt} />
      ),
    }),
    [taskId],
  );

  const shownHtml = removeExcessImages(html);
  if (!isHtmlWithinLimits(shownHtml)) return <Notice tone="warning" message={t('common:html.tooLarge')} />;
  const text = convertHtmlToText(shownHtml);
  if (text.length > MAX_PLAIN_TEXT_LENGTH || shownHtml.split('<').length > MAX_TAG_COUNT) {
    return (
      <>
        <Text selectable>{text.slice(0, MAX_PLAIN_TEXT_LENGTH)}</Text>
        {text.length > MAX_PLAIN_TEXT_LENGTH && <Notice tone="warning" message={t('common:html.truncated')} />}
      </>
    );
  }
  return (
    <RenderHTML
      source={{ html: shownHtml }}
      contentWidth={width}
      enableCSSInlineProcessing={false}
      ignoredDomTags={IGNORED_TAGS}
      domVisitors={DOM_VISITORS}
      defaultTextProps={TEXT_PROPS}
      tagsStyles={tagsStyles}
      renderers={renderers}
      renderersProps={renderersProps}
    />
  );
});
