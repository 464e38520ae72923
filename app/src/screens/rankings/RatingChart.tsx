import type { RatingHistory } from '@squash/core/rankings/api';
import { ratingText } from '@squash/core/rankings/rating';
import { fullDay } from '@squash/core/tournaments/days';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { toDateValue } from '../../components/fields/dateValue';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { colors } from '../../theme/theme';

const HEIGHT = 130;
const INSET = 8;
/** The scale ends on round ratings. */
const SCALE_STEP = 10;

const dayOf = (at: string): string => fullDay(toDateValue(new Date(at), 'date'));

/** One step for each rated match, from the rating before the first. */
export function RatingChart({ points }: Pick<RatingHistory, 'points'>): ReactNode {
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const start = first.rating - first.change;
  const ratings = [start, ...points.map(({ rating }) => rating)];
  const low = Math.floor(Math.min(...ratings) / SCALE_STEP) * SCALE_STEP;
  const high = Math.max(
    Math.ceil(Math.max(...ratings) / SCALE_STEP) * SCALE_STEP,
    low + SCALE_STEP,
  );
  const x = (index: number): number => INSET + (index / points.length) * (width - 2 * INSET);
  const y = (rating: number): number =>
    INSET + ((high - rating) / (high - low)) * (HEIGHT - 2 * INSET);
  const summary = `Rating chart: from ${ratingText(start)} on ${dayOf(first.at)} to ${ratingText(last.rating)} on ${dayOf(last.at)}`;

  return (
    <Column accessible role="img" aria-label={summary} gap="xs">
      <Row>
        <View style={styles.scale}>
          {[high, low].map((rating) => (
            <Text key={rating} variant="mono" tone="quiet" style={styles.tick}>
              {ratingText(rating)}
            </Text>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
              {[high, (high + low) / 2, low].map((rating) => (
                <Line
                  key={rating}
                  x1={0}
                  x2={width}
                  y1={y(rating)}
                  y2={y(rating)}
                  stroke={colors.raised}
                />
              ))}
              <Polyline
                points={ratings.map((rating, index) => `${x(index)},${y(rating)}`).join(' ')}
                fill="none"
                stroke={colors.barActive}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              <Circle cx={x(points.length)} cy={y(last.rating)} r={5} fill={colors.barActive} />
            </Svg>
          )}
        </View>
      </Row>
      <Row spread wrap>
        {[first, last].map(({ at }, end) => (
          <Text key={end} variant="small" tone="quiet">
            {dayOf(at)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { height: HEIGHT, justifyContent: 'space-between' },
  tick: { fontSize: 12 },
  plot: { flex: 1, height: HEIGHT },
});
