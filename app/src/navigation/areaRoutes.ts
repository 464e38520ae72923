import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import type { ScreenName, ScreenProps, TabName, TabProps } from './params';

export type ScreenAccess = 'public' | 'user' | 'staff';

/** `() => import('./File')`, where the file's default export is the component. */
export type Loader<Props = object> = () => Promise<{ default: ComponentType<Props> }>;

export interface LazyPart<Props = object> {
  access: ScreenAccess;
  load: Loader<Props>;
}

export interface ScreenRoute<Props> extends LazyPart<Props> {
  title: string;
  /** Its address under /app/, such as `tournaments/:id`. Params from an address are strings. */
  path: string;
}

export interface HomeSection extends LazyPart {
  order: number;
}

export interface MenuEntry {
  label: string;
  icon: IconName;
  /** An app path, such as `/leagues`. */
  path: string;
  order: number;
  /** Also a tile on Home. */
  shortcut?: boolean;
  /** A line under the label, where there is room for one. */
  detail?: string;
}

/** Everything that one area adds to the app. */
export interface AreaRoutes {
  screens?: { [Name in ScreenName]?: ScreenRoute<ScreenProps<Name>> };
  tabs?: { [Name in TabName]?: LazyPart<TabProps<Name>> };
  homeSections?: HomeSection[];
  menu?: MenuEntry[];
  staffTools?: MenuEntry[];
  /** Mounted once at the root, outside any screen, while its access is met. */
  background?: LazyPart[];
}
