import type { OpenGame } from '@squash/core/players/openGames';
import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { Row } from '../../components/layout';
import { LEVEL_LABELS } from '../../components/levels';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { useUser } from '../../context/session';
import { useGameAction } from '../../services/players';
import { PlayerLink } from './PlayerLink';

const BUTTONS = {
  join: { label: 'Join', kind: 'raised' },
  leave: { label: 'Leave', kind: 'outline' },
  cancel: { label: 'Cancel game', kind: 'danger' },
} as const;

type GameAction = keyof typeof BUTTONS;

function actionFor({ status, hostId, joined }: OpenGame, userId: string): GameAction | null {
  if (status === 'cancelled') return null;
  if (hostId === userId) return 'cancel';
  if (joined) return 'leave';
  return status === 'open' ? 'join' : null;
}

const confirmCancel = (): Promise<boolean> =>
  confirm({
    title: 'Cancel this game?',
    message: 'Everyone who joined is told.',
    confirmLabel: 'Cancel game',
    cancelLabel: 'Keep it',
    destructive: true,
  });

function GameButton({ id, action }: { id: string; action: GameAction }): ReactNode {
  const { mutateAsync, isPending } = useGameAction(action);
  async function act(): Promise<void> {
    if (action !== 'cancel' || (await confirmCancel())) await mutateAsync({ params: { id } });
  }
  return <Button {...BUTTONS[action]} busy={isPending} onPress={() => act().catch(showError)} />;
}

export function OpenGameCard({ game }: { game: OpenGame }): ReactNode {
  const action = actionFor(game, useUser().id);
  return (
    <Card highlighted={action === 'leave' || action === 'cancel'}>
      <Text variant="mono" tone="accent">
        {game.localStart}
      </Text>
      <Text variant="strong">{game.club.name}</Text>
      <Row wrap>
        {game.status === 'open' ? (
          <Pill tone="good" label={`${counted(game.spotsLeft, 'spot')} left`} />
        ) : (
          <Pill tone="muted" label={game.status === 'filled' ? 'Filled' : 'Cancelled'} />
        )}
        <Pill label={LEVEL_LABELS[game.level]} />
        {action === 'leave' && <Pill tone="accent" label="You are in" />}
      </Row>
      <PlayerLink player={game.host} detail="Host" />
      {game.players.map((player) => (
        <PlayerLink key={player.id} player={player} detail="Joined" />
      ))}
      {action && <GameButton id={game.id} action={action} />}
    </Card>
  );
}
