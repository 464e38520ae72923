import { createContext, useContext } from 'react';
import type { AreaRoutes, HomeSection, MenuEntry } from './areaRoutes';

export interface Contributions {
  homeSections: HomeSection[];
  menu: MenuEntry[];
  staffTools: MenuEntry[];
}

const inOrder = <Entry extends { order: number }>(entries: Entry[]): Entry[] =>
  entries.sort((a, b) => a.order - b.order);

export const gatherContributions = (areas: AreaRoutes[]): Contributions => ({
  homeSections: inOrder(areas.flatMap((area) => area.homeSections ?? [])),
  menu: inOrder(areas.flatMap((area) => area.menu ?? [])),
  staffTools: inOrder(areas.flatMap((area) => area.staffTools ?? [])),
});

/** Handed down from the root, so that Home need not import the areas that it lists. */
export const ContributionsContext = createContext(gatherContributions([]));

export const useContributions = (): Contributions => useContext(ContributionsContext);
