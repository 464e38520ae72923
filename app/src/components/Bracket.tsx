import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nextPlace, positionKey, roundName } from '@squash/core/draws/bracket';
import { colors, space } from '../theme/theme';
import { BracketBox, type BracketCell } from './BracketBox';
import { Chips } from './Chips';
import { Column, Row } from './layout';
import { PagedList } from './PagedList';
import type { EmptyStateProps, Loadable } from './states';
import { Text } from './Text';

/** Two matches and the one that their winners go on to. A lone final has no feeders. */
interface Branch {
  id: string;
  feeders: BracketCell[];
  next: BracketCell;
}

function branchesFrom(cells: readonly BracketCell[], round: number, rounds: number): Branch[] {
  const inOrder = [...cells].sort((one, other) => one.slot - other.slot);
  const branches = new Map<string, Branch>();
  for (const next of inOrder.filter((cell) => cell.round === Math.min(round + 1, rounds))) {
    branches.set(positionKey(next), { id: next.id, feeders: [], next });
  }
  for (const cell of inOrder.filter((cell) => cell.round === round)) {
    branches.get(positionKey(nextPlace(cell)))?.feeders.push(cell);
  }
  return [...branches.values()];
}

interface BranchRowProps {
  branch: Branch;
  onOpen?: (id: string) => void;
}

const BranchRow = memo(function BranchRow({ branch, onOpen }: BranchRowProps): ReactNode {
  const next = <BracketBox cell={branch.next} onOpen={onOpen} />;
  if (branch.feeders.length === 0) return next;
  return (
    <View style={styles.branch}>
      <Column grow>
        {branch.feeders.map((cell) => (
          <BracketBox key={cell.id} cell={cell} onOpen={onOpen} />
        ))}
      </Column>
      <View style={styles.joint}>
        <View style={styles.fork} />
      </View>
      <View style={styles.stem} />
      <Column grow>{next}</Column>
    </View>
  );
});

interface BracketProps {
  /** The query behind the cells, for loading, errors and pull to refresh. */
  query: Loadable<unknown>;
  cells: readonly BracketCell[];
  /** The round to open on: the first by default. */
  currentRound?: number;
  /** Keep it stable between renders, and rows are not redrawn. */
  onOpen?: (id: string) => void;
  header?: ReactNode;
  empty: EmptyStateProps;
}

/** A whole screen: a knockout of any size, two rounds side by side, in a virtualised list. */
export function Bracket({
  query,
  cells,
  currentRound = 1,
  onOpen,
  header,
  empty,
}: BracketProps): ReactNode {
  const [chosen, choose] = useState<number>();
  const rounds = Math.max(0, ...cells.map((cell) => cell.round));
  const round = Math.min(chosen ?? Math.max(1, Math.min(currentRound, rounds - 1)), rounds);
  const items = useMemo(() => branchesFrom(cells, round, rounds), [cells, round, rounds]);
  const options = Array.from({ length: rounds }, (_, index) => ({
    value: index + 1,
    label: roundName(index + 1, rounds),
  }));

  return (
    <PagedList
      heavyRows
      query={{ ...query, items }}
      renderItem={(branch) => <BranchRow branch={branch} onOpen={onOpen} />}
      empty={empty}
      header={
        <>
          {header}
          {rounds > 2 && <Chips label="Round" options={options} value={round} onChange={choose} />}
          <Row gap="lg">
            {options.slice(Math.max(0, round - 1), round + 1).map(({ label }) => (
              <Text key={label} variant="label" tone="accent" style={styles.heading}>
                {label}
              </Text>
            ))}
          </Row>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  branch: { flexDirection: 'row', alignItems: 'center' },
  joint: { alignSelf: 'stretch', width: space.sm },
  fork: {
    position: 'absolute',
    top: '25%',
    bottom: '25%',
    width: space.sm,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.outline,
  },
  stem: { width: space.sm, height: 1, backgroundColor: colors.outline },
  heading: { flex: 1 },
});
