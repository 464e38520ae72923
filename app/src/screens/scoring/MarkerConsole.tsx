import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useHeader } from '../../navigation/navigate';
import { noteOpenMatch } from '../../services/scoring/openMatch';
import { namesOf, stateOf, type PhoneMatch } from '../../services/scoring/phoneMatch';
import { ConsoleLayout } from './ConsoleLayout';
import { ConsoleMenu } from './ConsoleMenu';
import { ResultCheck } from './ResultCheck';
import { ShownMatch } from './shownMatch';
import { useConsoleKeys } from './useConsoleKeys';
import { useMarker } from './useMarker';
import { useScreenAwake } from './useScreenAwake';

export function MarkerConsole({ match }: { match: PhoneMatch }): ReactNode {
  const { id, players } = match;
  const state = stateOf(match);
  const names = useMemo(() => namesOf({ players }), [players]);
  const [sheet, setSheet] = useState<'menu' | 'result' | null>(null);
  const mark = useMarker(id);
  const over = state.winner !== null;

  const menuButton = useMemo(
    () => (
      <IconButton icon="ellipsis-horizontal" label="Match menu" onPress={() => setSheet('menu')} />
    ),
    [],
  );
  const game = `Game ${state.finishedGames.length + 1} · best of ${match.format.bestOf}`;
  useHeader({ title: over ? 'Match over' : game, right: menuButton });
  useScreenAwake();
  useConsoleKeys(mark, useIsFocused() && sheet === null);
  useFocusEffect(useCallback(() => noteOpenMatch(id), [id]));
  const checkResult = useCallback(() => setSheet('result'), []);
  const closeSheet = (): void => setSheet(null);

  return (
    <ShownMatch match={match}>
      <ConsoleLayout
        names={names}
        label={match.label}
        over={over}
        mayUndo={state.steps.length > 0}
        onMark={mark}
        onFinalise={checkResult}
      />
      {sheet === 'menu' && <ConsoleMenu match={match} onMark={mark} onClose={closeSheet} />}
      {sheet === 'result' && over && <ResultCheck match={match} onClose={closeSheet} />}
    </ShownMatch>
  );
}
