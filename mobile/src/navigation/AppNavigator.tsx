import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useOfflinePrefetch } from '../api/use-offline-prefetch';
import { Column, Row } from '../components/ui/layout';
import { getServerUrl } from '../services/app-services';
import { useColors, useIsWideLayout } from '../theme/use-theme';
import type { RootParamList } from './param-lists';
import { type ScreenDefinition, ScreenHost } from './ScreenHost';
import { STACK_SCREENS } from './stack-screens';
import { TAB_SCREENS } from './tab-screens';
import { TabBar } from './TabBar';

// Already the default on phones. In browsers it takes inactive tabs out of the focus order.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function listPaths(screens: Record<string, ScreenDefinition>): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
}

function TabNavigator(): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWideLayout && <TabBar activeTab={state.routeNames[state.index]} />}
    >
      {Object.entries<ScreenDefinition>(TAB_SCREENS).map(([name, definition]) => (
        <Tabs.Screen key={name} name={name} options={{ title: definition.title }}>
          {({ route }) => (
            <ScreenHost definition={definition} params={route.params} tabName={name} />
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function AppNavigator(): ReactElement {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const [linking] = useState<LinkingOptions<RootParamList>>(() => ({
    prefixes: [createURL(''), getServerUrl('')],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: listPaths(TAB_SCREENS) }, ...listPaths(STACK_SCREENS) },
    },
  }));
  useOfflinePrefetch();

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ formatter: (options) => `${String(options?.title ?? 'Home')} · Wirehand` }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({
          state: {
            routes: [tabsRoute],
          },
          children,
        }) => (
          <Row fill gap={0} align="stretch">
            {isWideLayout && tabsRoute && (
              <TabBar isRail activeTab={getFocusedRouteNameFromRoute(tabsRoute) ?? 'Home'} />
            )}
            <Column fill>{children}</Column>
          </Row>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries<ScreenDefinition>(STACK_SCREENS).map(([name, definition]) => (
          <Stack.Screen key={name} name={name} options={{ title: definition.title }}>
            {({ route }) => <ScreenHost definition={definition} params={route.params} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
