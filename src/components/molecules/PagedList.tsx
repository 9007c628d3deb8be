import { useState, type ReactElement } from 'react';
import { useLocale } from '../../i18n/useLocale';
import { DividedList } from '../atoms/Divider';
import { ListRow } from './ListRow';

const PAGE_SIZE = 10;

interface PagedListProps<Item> {
  items: Item[];
  /** Must return a keyed element. */
  renderItem(item: Item): ReactElement;
}

/** Rows of a history of any length, a page at a time. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>): ReactElement {
  const { t } = useLocale();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <DividedList>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <ListRow
          title={t('common.showMore')}
          isExpanded={false}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </DividedList>
  );
}
