import {createContext, useContext, useEffect, useState} from 'react';
import {createChangeRefetcher} from '@api/createChangeRefetcher';
import {subscribeToChanges} from '@api/socket';
import {selectSession} from '@store/sessionSlice';
import {useServices} from './ServicesProvider';

const IsLiveContext = createContext(false);

/** Returns whether changes on the server currently reach the admin screens. */
export function useIsLive() {
  return useContext(IsLiveContext);
}

export function LiveUpdatesProvider({children}) {
  const {adapters, apiUrl, queryClient, store} = useServices();
  const [isLive, setIsLive] = useState(false);

  useEffect(() => {
    const refetcher = createChangeRefetcher(queryClient);
    const unsubscribe = subscribeToChanges({
      createSocket: adapters.createSocket,
      apiUrl,
      getToken: () => selectSession(store.getState())?.accessToken,
      onChange: ({resource}) => refetcher.scheduleRefetch(resource),
      onConnectionChange: isConnected => {
        setIsLive(isConnected);
        if (isConnected) {
          refetcher.scheduleFullRefetch();
        }
      },
      // Any admin request renews an expired access token for the next attempt,
      // or signs out if the session has been revoked.
      onRefused: () => queryClient.invalidateQueries({queryKey: ['/settings']}),
    });
    return () => {
      unsubscribe();
      refetcher.cancelRefetch();
    };
  }, [adapters, apiUrl, queryClient, store]);

  return <IsLiveContext value={isLive}>{children}</IsLiveContext>;
}
