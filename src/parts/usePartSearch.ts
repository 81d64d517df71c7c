import {partPageSchema} from '@roostline/core/api/catalogue';
import type {Page} from '@roostline/core/api/page';
import type {Category} from '@roostline/core/catalogue/categories';
import type {Part} from '@roostline/core/catalogue/part';
import {useCallback, useState} from 'react';
import {useAccount} from '../account/useAccount';
import {useAsyncAction} from '../components/hooks/useAsyncAction';
import {useAsyncValue} from '../components/hooks/useAsyncValue';

const TYPING_DELAY_MS = 200;

export interface PartFilter {
  bikeId?: string;
  category?: Category;
  task?: string;
  text: string;
}

export interface PartSearch {
  /** Undefined while the first page is loading, and after it has failed. */
  parts?: Part[];
  error?: unknown;
  reload: () => void;
  loadNextPage: () => void;
  isLoadingNextPage: boolean;
}

export function usePartSearch({bikeId, category, task, text}: PartFilter): PartSearch {
  const {api, store, sync} = useAccount();
  const q = text.trim() || undefined;
  const [extension, setExtension] = useState<{firstPage: Page<Part>; allPages: Page<Part>}>();

  const fetchPage = useCallback(
    (after?: string, signal?: AbortSignal) =>
      api.sendRequest({
        method: 'GET',
        path: '/parts',
        query: {bikeId, category, task, q, after},
        schema: partPageSchema,
        signal,
      }),
    [api, bikeId, category, task, q],
  );
  const result = useAsyncValue(
    useCallback(
      async signal => {
        if (q) {
          // A keystroke within the delay aborts `signal`, so the request is never sent.
          await new Promise<void>(resolve => setTimeout(resolve, TYPING_DELAY_MS));
        }
        if (bikeId && bikeId in store.getState().records.queue) {
          // The server filters by its own copy of the bike.
          await sync.syncNow();
        }
        return fetchPage(undefined, signal);
      },
      [fetchPage, q, bikeId, store, sync],
    ),
  );

  const firstPage = result.status === 'loaded' ? result.value : undefined;
  const allPages = extension && extension.firstPage === firstPage ? extension.allPages : firstPage;
  const nextPageAction = useAsyncAction(async () => {
    if (firstPage && allPages?.next) {
      const {items, next} = await fetchPage(allPages.next);
      setExtension({firstPage, allPages: {items: [...allPages.items, ...items], next}});
    }
  });

  return {
    parts: allPages?.items,
    error: result.status === 'failed' ? result.error : undefined,
    reload: result.reload,
    loadNextPage: () => nextPageAction.run(),
    isLoadingNextPage: nextPageAction.isRunning,
  };
}
