import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

// Left alone, NetInfo polls a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Retries are the HTTP adapter's job. Offline, a query fails at once rather than waits.
const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: 'always',
      },
    },
  });

/** Lets price queries run only while the app is in front, and resume on reconnecting. */
export function MarketProvider({ children }: PropsWithChildren) {
  const [client] = useState(createClient);

  useEffect(() => {
    const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
    const appState = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopNetwork();
      appState.remove();
    };
  }, []);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
