import type { PlayRequest } from '@squash/core/players/requests';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { deviceDay } from '../../components/deviceTime';
import { PlayerLink } from './PlayerLink';
import { RequestActions } from './RequestActions';

export function requestStatusText(request: PlayRequest): string {
  const { status, fromId, player, expiresAt, resendAt } = request;
  const received = fromId === player.id;
  return {
    pending: `${received ? 'Asked you to play' : 'Waiting for an answer'} · expires ${deviceDay(expiresAt)}`,
    accepted: 'Accepted',
    declined:
      resendAt && !received ? `Declined · ask again from ${deviceDay(resendAt)}` : 'Declined',
    expired: 'Expired with no answer',
    withdrawn: 'Withdrawn',
    ended: 'This chat has ended',
  }[status];
}

export function RequestCard({ request }: { request: PlayRequest }): ReactNode {
  return (
    <Card highlighted={request.unread}>
      <PlayerLink player={request.player} detail={requestStatusText(request)} />
      <RequestActions request={request} />
    </Card>
  );
}
