import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    SignIn: undefined;
    EditProfile: undefined;
  }
}

export const routes: AreaRoutes = {
  screens: {
    // Like any screen that needs a session, it asks for one first. That is all it is for.
    SignIn: {
      title: 'Sign in',
      path: 'sign-in',
      access: 'user',
      load: () => import('./ResumeAfterSignIn'),
    },
    EditProfile: {
      title: 'Edit profile',
      path: 'me/edit',
      access: 'user',
      load: () => import('./EditProfile'),
    },
  },
  tabs: { Me: { access: 'user', load: () => import('./Me') } },
};
