import {createContext, useContext, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {Provider as StoreProvider} from 'react-redux';
import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {createServices} from './createServices';

const ServicesContext = createContext(null);

/** @returns {Awaited<ReturnType<typeof createServices>>} */
export function useServices() {
  return useContext(ServicesContext);
}

/** @returns {import('./adapters').Adapters} */
export function useAdapters() {
  return useServices().adapters;
}

export function ServicesProvider({adapters, apiUrl, children}) {
  const [services, setServices] = useState(null);
  const [startupError, setStartupError] = useState(null);

  useEffect(() => {
    createServices(adapters, apiUrl).then(setServices, setStartupError);
  }, [adapters, apiUrl]);

  useEffect(() => () => services?.queryClient.clear(), [services]);

  useEffect(
    () =>
      adapters.netInfo.subscribe(isConnected =>
        onlineManager.setOnline(isConnected),
      ),
    [adapters],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  if (startupError) {
    throw startupError;
  }
  return (
    services && (
      <ServicesContext value={services}>
        <StoreProvider store={services.store}>
          <QueryClientProvider client={services.queryClient}>
            {children}
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    )
  );
}
