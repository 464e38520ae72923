import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'Home' | 'Tournaments' | 'Score' | 'Play' | 'Courts' | 'Me';

/** A tab's params are the query string of its address. */
export type TabParams = Record<TabName, Record<string, string | undefined> | undefined>;

/** Each area adds its screens here, by `declare module` in its own `routes.ts`. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = { [Name in keyof ScreenParams]: ScreenParams[Name] };
export type ScreenName = keyof StackParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;
export type TabProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
