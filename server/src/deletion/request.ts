import { eq } from 'drizzle-orm';
import { endAllSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { purgeAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { deletionRequests } from './tables';

/** Takes the person out of everyone's sight. The purge follows. */
export function requestDeletion(context: Context, userId: string): Promise<void> {
  return context.transaction(async (context) => {
    const requestedAt = context.clock.now();
    await context.db.insert(deletionRequests).values({ userId, requestedAt }).onConflictDoNothing();
    await context.db
      .update(users)
      .set({ deletionRequestedAt: requestedAt, hidden: true, phone: null, lat: null, lng: null })
      .where(eq(users.id, userId));
    await endAllSessions(context, userId);
    // An alert holds the name as text, so hiding the profile would not hide it there.
    await purgeAlerts(context, userId);
  });
}
