import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './global.css';
import { ActivityBar } from './src/components/Progress';
import { Toasts } from './src/components/Toasts';
import { MarketProvider } from './src/hooks/MarketProvider';
import { useForeground } from './src/hooks/useForeground';
import { StoresContext } from './src/hooks/useStores';
import { i18n } from './src/i18n';
import { Routes } from './src/routes';
import { createBilling } from './src/services/billing';
import { systemClock as clock } from './src/services/clock';
import { config } from './src/services/config';
import { openSql } from './src/services/database/open';
import { deviceFiles } from './src/services/files';
import { deviceNotifications } from './src/services/notifications';
import { devicePreferences as preferences } from './src/services/preferences';
import { createMarketServices } from './src/services/prices';
import { unzip } from './src/services/unzip';
import { createStores } from './src/stores';
import { TapShield, ThemeScope } from './src/styles';

const createDeviceStores = () =>
  createStores({
    clock,
    config,
    preferences,
    openSql,
    files: deviceFiles,
    unzip,
    billing: createBilling({ config, preferences }),
    notifications: deviceNotifications,
    market: createMarketServices({ clock, config, preferences, openSql }),
  });

export default function App() {
  const [stores] = useState(createDeviceStores);
  // The first screen waits for the settings alone, not for the trades.
  const [canDraw, setCanDraw] = useState(false);
  useEffect(() => void stores.start(() => setCanDraw(true)), [stores]);
  useForeground(stores.resume);

  return canDraw ? (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StoresContext value={stores}>
              <MarketProvider>
                <ThemeScope>
                  <Routes />
                  <ActivityBar />
                  <Toasts />
                  <TapShield />
                </ThemeScope>
              </MarketProvider>
            </StoresContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  ) : null;
}
