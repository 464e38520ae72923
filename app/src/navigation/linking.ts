import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { serverAddress } from '../api/serverAddress';
import type { AreaRoutes } from './areaRoutes';
import type { StackParams } from './params';

/** In a browser every address starts with this. A phone's own links have no such part. */
export const BASE_PATH = Platform.OS === 'web' ? '/app' : '';

export const TAB_PATHS = {
  Home: '',
  Tournaments: 'tournaments',
  Score: 'score',
  Play: 'play',
  Courts: 'courts',
  Me: 'me',
};

export function linkingFor(areas: AreaRoutes[]): LinkingOptions<StackParams> {
  const screens = areas.flatMap((area) => Object.entries(area.screens ?? {}));
  return {
    prefixes: ['squashsocial://', `${serverAddress}/app`],
    // Home keeps its slash: `/app` is outside the service worker's scope, and fails offline.
    getPathFromState: (state, config) =>
      getPathFromState(state, config).replace(/^\/app$/, '/app/'),
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const route = state && findFocusedRoute(state);
      if (route?.path === '/app') Object.assign(route, { path: '/app/' });
      return state;
    },
    config: {
      path: BASE_PATH.slice(1) || undefined,
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: TAB_PATHS },
        ...Object.fromEntries(screens.map(([name, { path }]) => [name, path])),
      },
    },
  };
}
