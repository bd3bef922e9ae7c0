import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { Provider } from 'react-redux';

import { UiProvider } from '../src/components/UiProvider';
import type { RouteName, RouteParamList, ScreenProps } from '../src/navigation/routes';
import { ServicesProvider } from '../src/platform/ServicesProvider';
import { startTestStore, type DeviceOptions } from './startTestStore';

/** The route below the screen under test, which becomes current when that screen goes back. */
export const PREVIOUS_ROUTE_NAME = 'Previous';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

/**
 * Mounts one screen with fake services, a running store and a stack navigator. Navigating to any
 * other route calls `onNavigate` with its name and params.
 */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  ScreenComponent: ComponentType<ScreenProps<Name>>,
  { params, ...deviceOptions }: DeviceOptions & { params?: RouteParamList[Name] } = {},
) {
  const { services, store, stop } = await startTestStore(deviceOptions);
  const navigationRef = createNavigationContainerRef<RouteParamList>();
  const onNavigate = jest.fn();

  const view = await renderAsync(
    <ServicesProvider services={services}>
      <Provider store={store}>
        <UiProvider themePreference="light">
          <NavigationContainer
            ref={navigationRef}
            initialState={{ routes: [{ name: PREVIOUS_ROUTE_NAME }, { name, params }] }}
            onUnhandledAction={({ payload }) => {
              const target = payload as { name?: string; params?: object } | undefined;
              onNavigate(target?.name, target?.params);
            }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={PREVIOUS_ROUTE_NAME} component={PreviousScreen} />
              <Stack.Screen name={name as string} component={ScreenComponent as ComponentType} />
            </Stack.Navigator>
          </NavigationContainer>
        </UiProvider>
      </Provider>
    </ServicesProvider>,
  );

  async function killApp() {
    await view.unmountAsync();
    stop();
  }
  return { services, store, navigationRef, onNavigate, killApp };
}

/** Mounts an element inside the same providers as `renderScreen`. */
export function renderWithProviders(element: ReactElement, options: DeviceOptions = {}) {
  return renderScreen('Today', () => element, options);
}
