import type { OwnProfile } from '@squash/core/accounts/profile';
import type { ScreenAccess } from './areaRoutes';

export function mayOpen(access: ScreenAccess, user: OwnProfile | null): boolean {
  if (access === 'public') return true;
  return user !== null && user.complete && (access === 'user' || user.role === 'admin');
}
