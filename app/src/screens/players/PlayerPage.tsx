import { countryName } from '@squash/core/places/countries';
import type { PlayerProfile } from '@squash/core/players/api';
import { ratingText } from '@squash/core/rankings/rating';
import type { ReactNode } from 'react';
import { refreshQueries } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { Row, Section } from '../../components/layout';
import { LEVEL_LABELS } from '../../components/levels';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { ProfileBanner } from '../../components/ProfileBanner';
import { EmptyState, Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { showError, showToast } from '../../components/toast';
import { useUser } from '../../context/session';
import { mayOpen } from '../../navigation/access';
import { LazyView } from '../../navigation/LazyView';
import { openPath, useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useBlock, usePlayerProfile } from '../../services/players';
import { RequestActions } from './RequestActions';
import { requestStatusText } from './RequestCard';
import { PLAYER_SECTIONS, type PlayerSectionProps } from './sections';
import { activityText } from './wording';

function Contact({ player: { id, request, cannotAsk } }: PlayerSectionProps): ReactNode {
  const navigation = useAppNavigation();
  if (!request && !cannotAsk) {
    return <Button label="Ask to play" onPress={() => navigation.navigate('AskToPlay', { id })} />;
  }
  return (
    <Card>
      <Text tone="quiet">{request ? requestStatusText(request) : cannotAsk}</Text>
      {request && <RequestActions request={request} />}
    </Card>
  );
}

function SafetyButtons({ player: { id, name } }: PlayerSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const { mutateAsync, isPending } = useBlock();
  async function block(): Promise<void> {
    const agreed = await confirm({
      title: `Block ${name}?`,
      message: 'Your chat ends, both phone numbers are hidden, and you no longer see each other.',
      confirmLabel: 'Block player',
      destructive: true,
    });
    if (!agreed) return;
    await mutateAsync({ params: { id } });
    showToast(`${name} is blocked`);
    navigation.replace('BlockedPlayers');
  }
  return (
    <Row>
      <Button
        grow
        kind="outline"
        label="Report"
        onPress={() => navigation.navigate('ReportPlayer', { id })}
      />
      <Button
        grow
        kind="danger"
        label="Block"
        busy={isPending}
        onPress={() => block().catch(showError)}
      />
    </Row>
  );
}

function Profile({ player }: { player: PlayerProfile }): ReactNode {
  const user = useUser();
  const own = user.id === player.id;
  return (
    <>
      <ProfileBanner player={player} detail={`${player.city}, ${countryName(player.countryCode)}`}>
        <Pill mono tone="accent" label={`Rating ${ratingText(player.rating)}`} />
        <Pill label={LEVEL_LABELS[player.level]} />
        <Pill label={activityText(player.recentMatches)} />
      </ProfileBanner>
      {!own && <Contact player={player} />}
      {PLAYER_SECTIONS.map(
        ({ access, load }, index) =>
          mayOpen(access, user) && <LazyView key={index} silent load={load} props={{ player }} />,
      )}
      {player.homeClubs.length > 0 && (
        <Section title="Home clubs">
          {player.homeClubs.map(({ id, name, city }) => (
            <ListRow
              key={id}
              icon="business-outline"
              title={name}
              detail={city}
              onPress={() => openPath(`/clubs/${id}`)}
            />
          ))}
        </Section>
      )}
      {!own && <SafetyButtons player={player} />}
    </>
  );
}

export default function PlayerPage({ route, navigation }: ScreenProps<'PlayerPage'>): ReactNode {
  const { id } = route.params;
  const profile = usePlayerProfile(id);
  return (
    <Page onRefresh={refreshQueries}>
      {profile.error?.status === 404 ? (
        <>
          <EmptyState icon="eye-off-outline" title="This profile is not available" />
          <Button
            kind="link"
            label="Report or block this player"
            onPress={() => navigation.navigate('ReportPlayer', { id })}
          />
        </>
      ) : (
        <Loaded query={profile}>{(player) => <Profile player={player} />}</Loaded>
      )}
    </Page>
  );
}
