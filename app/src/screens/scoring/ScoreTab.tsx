import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from '../../api/store';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { openPath } from '../../navigation/navigate';
import type { TabProps } from '../../navigation/params';
import { startMatch } from '../../services/scoring/actions';
import { useLoadStatus, usePhoneMatches } from '../../services/scoring/hooks';
import { UNNAMED_PLAYERS } from '../../services/scoring/knownPlayers';
import { uploadQueue } from '../../services/scoring/phone';
import { namesOf, type MatchSetUp } from '../../services/scoring/phoneMatch';
import { chooseFormat, usualFormat } from '../../services/scoring/usualFormat';
import { MatchSetUpCard } from './MatchSetUpCard';
import { PhoneMatchRow } from './PhoneMatchRow';
import { ScoreNotices } from './ScoreNotices';

const BLANK: Omit<MatchSetUp, 'format'> = {
  players: UNNAMED_PLAYERS,
  firstServer: 'A',
  label: null,
  fixture: null,
};

const recheckResults = (): void => void uploadQueue.recheck();

export default function ScoreTab({ navigation }: TabProps<'Score'>): ReactNode {
  const matches = usePhoneMatches(useIsFocused());
  const loading = useLoadStatus() === 'loading';
  const [choices, setChoices] = useState(BLANK);
  const setUp = { ...choices, format: useStore(usualFormat) };
  useFocusEffect(recheckResults);

  const change = ({ format, ...chosen }: Partial<MatchSetUp>): void => {
    if (format) chooseFormat(format);
    setChoices({ ...choices, ...chosen });
  };
  const open = (id: string): void => navigation.navigate('MarkedMatch', { id });
  const start = (): void => {
    // The second of two quick taps finds the console already in front.
    if (!navigation.isFocused()) return;
    open(startMatch(setUp));
    setChoices(BLANK);
  };
  const [latest] = matches;
  const inPlay = latest && !latest.finalisedAt && !latest.leftUnfinished ? latest : null;

  return (
    <PagedList
      query={{
        items: matches,
        data: loading ? undefined : matches,
        error: null,
        refetch: () => uploadQueue.recheck(),
      }}
      renderItem={(match) => <PhoneMatchRow match={match} />}
      empty={{
        icon: 'tennisball-outline',
        title: 'No matches marked here yet',
        message: 'Tap Start match. It needs no signal and no account, and names can wait.',
      }}
      header={
        <>
          <ScoreNotices matches={matches} />
          <MatchSetUpCard setUp={setUp} onChange={change} />
          <Row spread wrap>
            <Text variant="heading" role="heading" aria-level={2}>
              On this phone
            </Text>
            <Button kind="link" label="Record a result" onPress={() => openPath('/record-match')} />
          </Row>
        </>
      }
      footer={
        <Row>
          {inPlay && (
            <Button
              grow
              kind="raised"
              label="Resume"
              aria-label={`Resume ${Object.values(namesOf(inPlay)).join(' v ')}`}
              onPress={() => open(inPlay.id)}
            />
          )}
          <Button grow icon="play" label="Start match" onPress={start} />
        </Row>
      }
    />
  );
}
