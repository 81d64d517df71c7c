import {type ReactNode, useDeferredValue} from 'react';

// A screen opens sooner if its first frame omits pictures, maps and its lower part. React then
// renders those in short slices, which a touch can interrupt.

function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}

/** Mounts `children` after the first frame. Use it last in a scroll view, or in a fixed frame. */
export function Deferred({children}: {children: ReactNode}): ReactNode {
  return useIsFirstFrame() ? null : children;
}

/** Returns only the leading `firstFrameCount` of `items` in the first frame. */
export function useDeferredItems<Item>(
  items: readonly Item[],
  firstFrameCount: number,
): readonly Item[] {
  return useIsFirstFrame() ? items.slice(0, firstFrameCount) : items;
}
