import type { AreaRoutes } from '../../navigation/areaRoutes';

export const routes: AreaRoutes = {};
