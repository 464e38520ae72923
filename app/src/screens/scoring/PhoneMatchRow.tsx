import { gamesText, resultHeadline } from '@squash/core/scoring/resultText';
import { memo } from 'react';
import { confirm } from '../../components/confirm';
import { deviceTime } from '../../components/deviceTime';
import { IconButton } from '../../components/IconButton';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { useAppNavigation } from '../../navigation/navigate';
import { discardMatch } from '../../services/scoring/actions';
import { useCircumstances } from '../../services/scoring/hooks';
import { namesOf, stateOf, type PhoneMatch } from '../../services/scoring/phoneMatch';
import { isDelivered, uploadState } from '../../services/scoring/uploadState';
import { colors } from '../../theme/theme';
import { UploadStatus } from './UploadStatus';

async function askToDiscard(match: PhoneMatch): Promise<void> {
  const agreed =
    match.events.length === 0 ||
    (await confirm({
      title: 'Delete this match from the phone?',
      message:
        'It is not confirmed on the server. Whatever has not been uploaded is lost for good.',
      confirmLabel: 'Delete match',
      destructive: true,
    }));
  if (agreed) await discardMatch(match);
}

export const PhoneMatchRow = memo(function PhoneMatchRow({ match }: { match: PhoneMatch }) {
  const navigation = useAppNavigation();
  const circumstances = useCircumstances(match.id);
  const state = stateOf(match);
  const headline = resultHeadline(state, namesOf(match));
  const toDo = state.winner ? 'Tap to finalise' : 'Tap to resume';
  const detail = [deviceTime(match.createdAt), match.label, !match.finalisedAt && toDo];
  const mayDiscard =
    !isDelivered(match) && (match.ownerId ?? circumstances.userId) === circumstances.userId;
  return (
    <ListRow
      title={headline}
      detail={detail.filter(Boolean).join(' · ')}
      highlighted={!match.finalisedAt && !match.leftUnfinished}
      onPress={() => navigation.navigate('MarkedMatch', { id: match.id })}
      trailing={
        mayDiscard && (
          <IconButton
            icon="trash-outline"
            color={colors.quiet}
            label={`Delete ${headline}`}
            onPress={() => void askToDiscard(match).catch(showError)}
          />
        )
      }
    >
      <Text variant="mono">{keepScoresWhole(gamesText(state) || '0–0')}</Text>
      <UploadStatus {...uploadState(match, circumstances)} />
    </ListRow>
  );
});
