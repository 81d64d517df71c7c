import type {Page} from '@roostline/core/api/page';
import type {ApiClient} from '../api/createApiClient';
import type {ApiRequest} from '../api/sendRequest';

export async function downloadAllPages<Item>(
  api: ApiClient,
  request: Omit<ApiRequest<Page<Item>>, 'method'>,
): Promise<Item[]> {
  const items: Item[] = [];
  let after: string | undefined;
  do {
    const query = {...request.query, after};
    const page: Page<Item> = await api.sendRequest({...request, method: 'GET', query});
    items.push(...page.items);
    after = page.next ?? undefined;
  } while (after !== undefined);
  return items;
}
