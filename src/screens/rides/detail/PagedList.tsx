import {type ReactElement, useState} from 'react';
import {Button} from '../../../components/Button';
import {useDeferredItems} from '../../../components/Deferred';

const FIRST_FRAME_COUNT = 6;
const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: readonly Item[];
  /** The list extends as far as this item. */
  focusIndex?: number;
  renderItem: (item: Item, index: number) => ReactElement;
}

/**
 * Shows the start of a list, so that a day of laps neither slows the screen nor buries what follows
 * it.
 */
export function PagedList<Item>({
  items,
  focusIndex = 0,
  renderItem,
}: PagedListProps<Item>): ReactElement {
  const [requestedCount, setRequestedCount] = useState(FIRST_PAGE_SIZE);
  const visibleCount = Math.max(requestedCount, focusIndex + 1);
  const mountedItems = useDeferredItems(items.slice(0, visibleCount), FIRST_FRAME_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <>
      {mountedItems.map(renderItem)}
      {nextPageSize > 0 && (
        <Button
          variant="link"
          label={`Show ${nextPageSize} more`}
          onPress={() => setRequestedCount(visibleCount + nextPageSize)}
        />
      )}
    </>
  );
}
