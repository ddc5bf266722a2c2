import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { SectionHeading } from './SectionHeading';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;

interface PagedSectionProps<Item> {
  title: string;
  items: Item[];
  children: (item: Item) => ReactElement;
}

/** Shows a few items at first, so that a long section does not push the next one out of reach. */
export function PagedSection<Item>({ title, items, children }: PagedSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      {items.slice(0, visibleCount).map((item) => children(item))}
      {items.length > visibleCount && (
        <Button
          icon="chevron-down"
          label={t('common:showMore', { hiddenCount: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
