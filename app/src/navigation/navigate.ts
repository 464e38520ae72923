import {
  createNavigationContainerRef,
  useNavigation,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';
import { createStore } from '../api/store';
import type { StackParams, TabName, TabParams } from './params';

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export const navigationRef = createNavigationContainerRef<StackParams>();

/** An app path that waits for the navigator to open it. */
export const requestedPath = createStore<string | null>(null);

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

/** Opens an app path such as `/tournaments/<id>`, from anywhere. */
export const openPath = (path: string): void => requestedPath.set(path);

export function openTab(screen: TabName, params?: TabParams[TabName]): void {
  navigationRef.navigate('Tabs', { screen, params }, { pop: true });
}

/** Sets the title, or the buttons on the right, of the header above this screen or tab. */
export function useHeader({ title, right }: { title?: string; right?: ReactNode }): void {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => right });
  }, [navigation, right]);
}
