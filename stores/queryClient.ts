import { QueryClient } from '@tanstack/react-query';
import type { NetworkMonitor } from '../services/NetworkMonitor';
import { selectIsSignedIn, type SessionStore } from './sessionStore';

const STALE_TIME_MS = 60_000;

/** The cache of server data that the app does not store: search results, genres, counts. */
export function createQueryClient(
  networkMonitor: NetworkMonitor,
  session: SessionStore,
): QueryClient {
  // A failed request is neither retried nor paused, so that the screen shows "Needs connection" at once.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

  networkMonitor.subscribe(isOnline => {
    if (isOnline) {
      queryClient.invalidateQueries({
        predicate: query => query.state.status === 'error',
      });
    }
  });
  // After a sign-in, results include the user's private songs.
  session.subscribe((state, previousState) => {
    if (selectIsSignedIn(state) && !selectIsSignedIn(previousState)) {
      queryClient.resetQueries();
    }
  });
  return queryClient;
}
