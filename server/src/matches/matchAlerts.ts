import type { AlertKind } from '@squash/core/alerts/api';
import { gamesText, resultHeadline } from '@squash/core/scoring/resultText';
import { loadPlayers } from '../accounts/playerSummaries';
import { raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import type { MatchRow } from './tables';

interface News {
  kind: AlertKind;
  /** Who acted. Null for an import or a feed. */
  actorId: string | null;
  to: (string | null)[];
  text(actorName: string, result: string): string;
}

/** Both players, except the one who acted. */
export const otherPlayers = (row: MatchRow, actorId: string | null): (string | null)[] =>
  [row.playerAId, row.playerBId].filter((id) => id !== actorId);

export async function alertAbout(
  context: Context,
  row: MatchRow,
  { kind, actorId, to, text }: News,
): Promise<void> {
  const recipients = [...new Set(to)].filter((id) => id !== null);
  if (recipients.length === 0) return;
  const mentions = [row.playerAId, row.playerBId, actorId].filter((id) => id !== null);
  const player = await loadPlayers(context, mentions);
  const nameOf = (id: string | null, otherwise: string | null): string =>
    id ? player(id).name : (otherwise ?? '');
  const names = { A: nameOf(row.playerAId, row.guestA), B: nameOf(row.playerBId, row.guestB) };
  const result = `${resultHeadline(row, names)} (${gamesText(row)})`;
  const alert = {
    kind,
    link: `/matches/${row.id}`,
    mentions,
  };
  await raiseAlerts(
    context,
    recipients.map((userId) => ({
      ...alert,
      userId,
      text: text(userId === actorId ? 'You' : nameOf(actorId, 'The organisers'), result),
    })),
  );
}
