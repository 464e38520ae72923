import type { Caller, Context } from './context';
import type { RegisterRoute } from './route';

/** Work that falls due. It runs every minute, maybe on two servers at once, so it must be repeatable. */
export type Job = (context: Context) => Promise<void>;

/** Whether a socket may join `kind:id`. The user is null when it has no session. */
export type RoomGuard = (
  context: Context,
  user: Caller | null,
  id: string,
) => boolean | Promise<boolean>;

/** Everything that one area of the product plugs into the server. */
export interface Area {
  routes?(route: RegisterRoute, context: Context): void;
  /** Runs once after migration and before seeding, in commands too: register handlers here. */
  start?(context: Context): void | Promise<void>;
  jobs?: Record<string, Job>;
  rooms?: Record<string, RoomGuard>;
  seedDemo?(context: Context): Promise<void>;
  /** Removes one person's data from the area's tables and files. It must be repeatable. */
  purgeUser?(context: Context, userId: string): Promise<void>;
}

/** Finds the caller behind a session token. */
export type Identify = (context: Context, token: string) => Promise<Caller | null>;
