import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    WorldCourts: { tab?: string } | undefined;
    CountryCourts: { country: string };
    VenuePage: { id: string; tab?: string };
    WritePost: { id: string };
    AddVenue: undefined;
    EditVenue: { id: string };
    VerifiedCoaches: undefined;
  }
}

export const routes: AreaRoutes = {
  tabs: { Courts: { access: 'public', load: () => import('./CourtFinder') } },
  screens: {
    WorldCourts: {
      title: 'World',
      path: 'world',
      access: 'public',
      load: () => import('./WorldCourts'),
    },
    CountryCourts: {
      title: 'Country',
      path: 'world/:country',
      access: 'public',
      load: () => import('./CountryCourts'),
    },
    VenuePage: {
      title: 'Venue',
      path: 'clubs/:id',
      access: 'public',
      load: () => import('./VenuePage'),
    },
    WritePost: {
      title: 'Share an update',
      path: 'clubs/:id/post',
      access: 'user',
      load: () => import('./WritePost'),
    },
    AddVenue: {
      title: 'Add a venue',
      path: 'staff/venues/new',
      access: 'staff',
      load: () => import('./AddVenue'),
    },
    EditVenue: {
      title: 'Edit venue',
      path: 'clubs/:id/edit',
      access: 'staff',
      load: () => import('./EditVenue'),
    },
    VerifiedCoaches: {
      title: 'Coaches',
      path: 'staff/coaches',
      access: 'staff',
      load: () => import('./VerifiedCoaches'),
    },
  },
  staffTools: [
    {
      label: 'Add a venue',
      detail: 'To edit one, open its page',
      icon: 'location-outline',
      path: '/staff/venues/new',
      order: 40,
    },
    {
      label: 'Coaches',
      detail: 'Give or take away the coach badge',
      icon: 'ribbon-outline',
      path: '/staff/coaches',
      order: 45,
    },
  ],
};
