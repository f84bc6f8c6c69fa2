/* eslint-env jest */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { Toasts } from '../../src/components/Toasts';
import { toastStore } from '../../src/hooks/toast';
import { StoresContext } from '../../src/hooks/useStores';
import { i18n } from '../../src/i18n';

const Stack = createNativeStackNavigator();

/** Draws the screens, by route name, with the last on top. */
export function showScreens(app, screens) {
  toastStore.setState({ toast: undefined });
  const routes = Object.keys(screens).map(name => ({ name }));
  return renderAsync(
    <I18nextProvider i18n={i18n}>
      <StoresContext value={app}>
        <NavigationContainer initialState={{ routes }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {routes.map(({ name }) => (
              <Stack.Screen key={name} name={name} component={screens[name]} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
        <Toasts />
      </StoresContext>
    </I18nextProvider>,
  );
}

const SOON = { timeout: 20_000 };

export const see = text => screen.findByText(text, {}, SOON);
export const findButton = name => screen.findByRole('button', { name }, SOON);
export const tap = async name => fireEventAsync.press(await findButton(name));

export const returnToApp = () =>
  act(() =>
    Promise.all(
      AppState.addEventListener.mock.calls
        .filter(([event]) => event === 'change')
        .map(([, listener]) => listener('active')),
    ),
  );
