import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  StackActions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useStore } from '../api/store';
import { useSession } from '../context/session';
import { colors } from '../theme/theme';
import { mayOpen } from './access';
import type { LazyPart, ScreenRoute } from './areaRoutes';
import { areas } from './areas';
import { ContributionsContext, gatherContributions } from './contributions';
import { guarded } from './guarded';
import { Header } from './Header';
import { LazyView } from './LazyView';
import { BASE_PATH, linkingFor, TAB_PATHS } from './linking';
import { navigationRef, requestedPath } from './navigate';
import type { TabName } from './params';
import { TabBar } from './TabBar';

const APP_NAME = 'Squash Social';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.bar,
  },
};
const linking = linkingFor(areas);
const contributions = gatherContributions(areas);
const background = areas.flatMap((area) => area.background ?? []);

const screens = areas
  .flatMap((area) => Object.entries(area.screens ?? {}) as [string, ScreenRoute<object>][])
  .map(([name, route]) => ({ name, title: route.title, component: guarded(route) }));

const tabs = (Object.keys(TAB_PATHS) as TabName[]).flatMap(
  (name): { name: TabName; component: ComponentType }[] =>
    areas
      .flatMap((area) => (area.tabs?.[name] as LazyPart | undefined) ?? [])
      .map((tab) => ({ name, component: guarded(tab) })),
);

function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      backBehavior="history"
      screenOptions={{
        header: ({ options }) => (
          <Header title={options.title} right={options.headerRight?.({ canGoBack: false })} />
        ),
      }}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: name === 'Home' ? APP_NAME : name }}
        />
      ))}
    </Tab.Navigator>
  );
}

function useRequestedPath(ready: boolean): void {
  const path = useStore(requestedPath);
  useEffect(() => {
    if (!ready || path === null) return;
    requestedPath.set(null);
    const state = getStateFromPath(`${BASE_PATH}${path}`, linking.config);
    const action = state && getActionFromState(state, linking.config);
    if (!state || !action) return;
    // Going from one match to another would otherwise replace the first, and Back would skip it.
    const wanted = state.routes.at(-1);
    const current = navigationRef.getCurrentRoute();
    const sibling =
      wanted?.name === current?.name &&
      JSON.stringify(wanted?.params) !== JSON.stringify(current?.params);
    navigationRef.dispatch(
      wanted && sibling ? StackActions.push(wanted.name, wanted.params) : action,
    );
  }, [ready, path]);
}

export function Navigator(): ReactNode {
  const { user } = useSession();
  const [ready, setReady] = useState(false);
  useRequestedPath(ready);
  return (
    <ContributionsContext value={contributions}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        onReady={() => setReady(true)}
        documentTitle={{ formatter: (options) => options?.title ?? APP_NAME }}
      >
        <Stack.Navigator
          screenOptions={{
            header: ({ options, navigation }) => (
              <Header
                title={options.title}
                right={options.headerRight?.({ canGoBack: true })}
                onBack={navigation.goBack}
              />
            ),
          }}
        >
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
          {screens.map(({ name, title, component }) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title }} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {background.map(
        ({ access, load }, index) =>
          mayOpen(access, user) && <LazyView key={index} load={load} props={{}} silent />,
      )}
    </ContributionsContext>
  );
}
