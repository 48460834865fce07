import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

// However busy the feed, an agent stays well inside their rate limit.
const PAUSE_MS = 1000;

/** For each key being refreshed, whether it must be fetched once more. */
const refreshing = new Map<string, boolean>();

async function refresh(client: QueryClient, queryKey: QueryKey): Promise<void> {
  const name = hashKey(queryKey);
  const underWay = refreshing.has(name);
  refreshing.set(name, true);
  if (underWay) return;
  while (refreshing.get(name)) {
    // A fetch that began before the change may not show it.
    const joinsOlderFetch = client.isFetching({ queryKey }) > 0;
    refreshing.set(name, joinsOlderFetch);
    await client.invalidateQueries({ queryKey }, { cancelRefetch: false });
    if (!joinsOlderFetch) await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  refreshing.delete(name);
}

/** Fetches these again at once, and once more after a pause for all the calls made meanwhile. */
export function refreshSoon(client: QueryClient, ...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) void refresh(client, queryKey);
}
