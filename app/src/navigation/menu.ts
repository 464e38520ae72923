import { useSession } from '../context/session';
import { mayOpen } from './access';
import type { MenuEntry } from './areaRoutes';
import { useContributions } from './contributions';

const STAFF_TOOLS: MenuEntry = {
  label: 'Staff tools',
  icon: 'construct-outline',
  path: '/staff',
  order: Infinity,
  shortcut: true,
};

/** Every area's menu entries, and the staff tools for staff. */
export function useMenu(): MenuEntry[] {
  const { menu } = useContributions();
  return mayOpen('staff', useSession().user) ? [...menu, STAFF_TOOLS] : menu;
}
