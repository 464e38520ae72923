import type { Ladder, LadderPlace } from '@squash/core/ladders/api';
import { CHALLENGE_DAYS, CHALLENGE_REACH, ladderBar } from '@squash/core/ladders/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { HeadlineCard } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { confirm } from '../../components/confirm';
import { Column, Row } from '../../components/layout';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import { openPath } from '../../navigation/navigate';
import { useJoinLadder, useLeaveLadder } from '../../services/ladders';

const HOW_IT_WORKS = `Challenge up to ${CHALLENGE_REACH} positions above and play within ${CHALLENGE_DAYS} days. Win, and you swap places.`;

function headline({ own, joined, total }: Ladder): string {
  if (own) return `Position ${own.position} of ${total}`;
  return joined ? 'You are sitting out' : 'You have not joined';
}

function advice({ own, targets, challenge }: Ladder): string | null {
  if (challenge) return null;
  if (!own || targets.length > 0) return HOW_IT_WORKS;
  return own.position === 1
    ? 'You are at the top. The players below can challenge you.'
    : 'Nobody within reach is free for a challenge just now.';
}

interface OwnStandingProps {
  ladder: Ladder;
  onChoose: (place: LadderPlace) => void;
}

export function OwnStanding({ ladder, onChoose }: OwnStandingProps): ReactNode {
  const { club, joined, total, targets, challenge } = ladder;
  const user = useUser();
  const bar = ladderBar(user, club.id);
  const note = bar ?? advice(ladder);
  const join = useJoinLadder();
  const leave = useLeaveLadder();
  const params = { id: club.id };

  async function askToLeave(): Promise<void> {
    const agreed = await confirm({
      title: 'Leave the ladder?',
      message: `${challenge ? 'Your open challenge is called off. ' : ''}If you join again, you start at the bottom.`,
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (agreed) leave.mutate({ params });
  }

  return (
    <HeadlineCard overline="Challenge ladder" title={headline(ladder)}>
      {note && <Text tone="quiet">{note}</Text>}
      {targets.length > 0 && (
        <Column gap="xs">
          <Text variant="label" tone="accent">
            Challenge next
          </Text>
          <Row wrap style={styles.targets}>
            {targets.map((place) => (
              <Chip
                key={place.position}
                selected
                role="button"
                aria-label={`Challenge ${place.position} · ${place.player?.name}`}
                label={`${place.position} · ${place.player?.name}`}
                onPress={() => onChoose(place)}
              />
            ))}
          </Row>
        </Column>
      )}
      {bar && !user.under18 && (
        <Button kind="raised" label="Edit profile" onPress={() => openPath('/me/edit')} />
      )}
      {!bar && !joined && (
        <Button
          label={total === 0 ? 'Start ladder' : 'Join ladder'}
          busy={join.isPending}
          onPress={() => join.mutate({ params })}
        />
      )}
      {joined && (
        <Row>
          <Button
            kind="link"
            label="Leave ladder"
            busy={leave.isPending}
            onPress={askToLeave}
            style={styles.flush}
          />
        </Row>
      )}
      <ErrorText error={joined ? leave.error : join.error} />
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({ targets: { rowGap: 0 }, flush: { paddingHorizontal: 0 } });
