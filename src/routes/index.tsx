import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import AdvancedReport from '../containers/AdvancedReport';
import Backup from '../containers/Backup';
import CoinDetail from '../containers/CoinDetail';
import CoinTax from '../containers/CoinTax';
import Crashed from '../containers/Crashed';
import CompareSales from '../containers/CompareSales';
import Dues from '../containers/Dues';
import FileYear from '../containers/FileYear';
import Form26as from '../containers/Form26as';
import Import from '../containers/Import';
import ImportDetail from '../containers/ImportDetail';
import ImportHistory from '../containers/ImportHistory';
import Insights from '../containers/Insights';
import LeftOut from '../containers/LeftOut';
import Onboarding from '../containers/Onboarding';
import Paywall from '../containers/Paywall';
import Problems from '../containers/Problems';
import Reminders from '../containers/Reminders';
import ReturnSheet from '../containers/ReturnSheet';
import ScheduleVda from '../containers/ScheduleVda';
import Settings from '../containers/Settings';
import Simulator from '../containers/Simulator';
import TokenChange from '../containers/TokenChange';
import TradeForm from '../containers/TradeForm';
import Unopened from '../containers/Unopened';
import YearChoices from '../containers/YearChoices';
import { useLedger, useSettings } from '../hooks/useStores';
import type { RootParams } from '../models/routes';
import { useColors, useScheme } from '../styles';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();

const AS_SHEET = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function Screens() {
  const onboardingDone = useSettings(settings => settings.onboardingDone);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {onboardingDone ? (
        <>
          <Stack.Screen name='Tabs' component={Tabs} />
          <Stack.Screen name='AdvancedReport' component={AdvancedReport} />
          <Stack.Screen name='Backup' component={Backup} />
          <Stack.Screen name='CoinDetail' component={CoinDetail} />
          <Stack.Screen name='CoinTax' component={CoinTax} />
          <Stack.Screen name='CompareSales' component={CompareSales} />
          <Stack.Screen name='Dues' component={Dues} />
          <Stack.Screen name='FileYear' component={FileYear} />
          <Stack.Screen name='Form26as' component={Form26as} />
          <Stack.Screen name='Import' component={Import} />
          <Stack.Screen name='ImportDetail' component={ImportDetail} />
          <Stack.Screen name='ImportHistory' component={ImportHistory} />
          <Stack.Screen name='Insights' component={Insights} />
          <Stack.Screen name='LeftOut' component={LeftOut} />
          <Stack.Screen name='Paywall' component={Paywall} />
          <Stack.Screen name='Problems' component={Problems} />
          <Stack.Screen name='Reminders' component={Reminders} />
          <Stack.Screen name='ReturnSheet' component={ReturnSheet} />
          <Stack.Screen name='ScheduleVda' component={ScheduleVda} />
          <Stack.Screen name='Settings' component={Settings} />
          <Stack.Screen name='TradeForm' component={TradeForm} />
          <Stack.Screen name='TokenChange' component={TokenChange} />
          <Stack.Screen name='YearChoices' component={YearChoices} />
          <Stack.Screen
            name='Simulator'
            component={Simulator}
            options={AS_SHEET}
          />
        </>
      ) : (
        <Stack.Screen name='Onboarding' component={Onboarding} />
      )}
    </Stack.Navigator>
  );
}

/** One screen in place of the whole app. */
const Alone = ({ children }: PropsWithChildren) => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name='Recovery'>{() => children}</Stack.Screen>
  </Stack.Navigator>
);

function OverLedger() {
  const unopened = useLedger(ledger => ledger.status === 'failed');
  const bug = useLedger(ledger => ledger.bug);
  if (bug) {
    throw bug;
  }
  return unopened ? (
    <Alone>
      <Unopened />
    </Alone>
  ) : (
    <Screens />
  );
}

const afterBug = ({ error, resetErrorBoundary }: FallbackProps) => (
  <Alone>
    <Crashed error={error} onRetry={resetErrorBoundary} />
  </Alone>
);

export function Routes() {
  const isDark = useScheme() === 'dark';
  const { canvas } = useColors();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: canvas } };
  }, [canvas, isDark]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary fallbackRender={afterBug}>
        <OverLedger />
      </ErrorBoundary>
    </NavigationContainer>
  );
}
