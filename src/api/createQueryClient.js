import {QueryClient} from '@tanstack/react-query';

const DAY_MS = 24 * 60 * 60 * 1000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // networkMode 'always' makes an offline request fail instead of pause, so
      // that the screen can say so.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: 10_000,
        gcTime: DAY_MS,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
