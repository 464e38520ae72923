import { checkDraft, rowsInPlay, type ResultDraft } from '@squash/core/matches/resultDraft';
import { PLAYER_KEYS, type PlayerNames } from '@squash/core/scoring/format';
import { resultHeadline } from '@squash/core/scoring/resultText';
import { Fragment, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { fonts } from '../../theme/theme';
import { Chips } from '../Chips';
import { Row } from '../layout';
import { MATCH_LENGTHS } from '../matchLengths';
import { optionsFrom } from '../option';
import { ErrorText } from '../states';
import { Text } from '../Text';
import { TextBox } from '../TextBox';
import { Field } from './Field';
import type { FieldProps } from './form';

const ENDINGS = optionsFrom({ played: 'Played out', retired: 'Retirement', walkover: 'Walkover' });
const COLUMNS = { A: 'a', B: 'b' } as const;

interface ResultFieldProps<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'label' | 'hint'
> {
  names: PlayerNames;
  /** Offers best of 5 or 3, where no competition fixes it. */
  chooseLength?: boolean;
}

/** Game scores, a retirement or a walkover. Start it with `draftOf`, and check it with `resultDraft`. */
export function ResultField<Values extends FieldValues>({
  control,
  name,
  names,
  chooseLength,
}: ResultFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const draft: ResultDraft = field.value;
  const change = (changes: Partial<ResultDraft>): void => field.onChange({ ...draft, ...changes });
  const type = (row: number, points: Partial<ResultDraft['games'][number]>): void =>
    change({
      games: draft.games.map((game, index) => (index === row ? { ...game, ...points } : game)),
    });
  const { result, problem } = checkDraft(draft);
  const fault = fieldState.invalid ? problem : undefined;
  const rows = rowsInPlay(draft);

  return (
    <>
      {chooseLength && (
        <Field label="Format">
          <Chips
            wrap
            label="Format"
            options={MATCH_LENGTHS}
            value={draft.bestOf}
            onChange={(bestOf) => change({ bestOf })}
          />
        </Field>
      )}
      <Field label="How it ended">
        <Chips<ResultDraft['ending']>
          wrap
          label="How it ended"
          options={ENDINGS}
          value={draft.ending}
          onChange={(ending) => change({ ending })}
        />
      </Field>
      {draft.ending !== 'played' && (
        <Field label="Winner">
          <Chips
            wrap
            label="Winner"
            options={optionsFrom(names)}
            value={draft.winner}
            onChange={(winner) => change({ winner })}
          />
        </Field>
      )}
      {fault?.game === null && <ErrorText error={fault.message} />}
      {rows.length > 0 && (
        <Field label="Game scores">
          <Row aria-hidden>
            <Text style={styles.game} />
            {PLAYER_KEYS.map((player) => (
              <Text
                key={player}
                variant="label"
                tone="accent"
                numberOfLines={2}
                style={styles.cell}
              >
                {names[player]}
              </Text>
            ))}
          </Row>
          {rows.map((game, row) => (
            <Fragment key={row}>
              <Row>
                <Text tone="quiet" style={styles.game}>
                  Game {row + 1}
                </Text>
                {PLAYER_KEYS.map((player) => (
                  <TextBox
                    key={player}
                    label={`Game ${row + 1}, ${names[player]}`}
                    inputMode="numeric"
                    maxLength={2}
                    selectTextOnFocus
                    invalid={fault?.game === row + 1}
                    value={game[COLUMNS[player]]}
                    onChangeText={(text) => type(row, { [COLUMNS[player]]: text })}
                    style={[styles.cell, styles.points]}
                  />
                ))}
              </Row>
              {fault?.game === row + 1 && <ErrorText error={fault.message} />}
            </Fragment>
          ))}
        </Field>
      )}
      {result && <Text variant="strong">{resultHeadline(result, names)}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  game: { flex: 0.7 },
  cell: { flex: 1, textAlign: 'center' },
  points: { fontFamily: fonts.mono, fontSize: 18 },
});
