import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { markEvent } from '../../services/scoring/actions';
import type { Mark } from '../../services/scoring/marking';
import { rallyWinner } from '@squash/core/scoring/events';

export type OnMark = (mark: Mark) => void;

/** Marks an event, with a knock for a marker whose eyes are on the court. A refused tap has none. */
export const useMarker = (matchId: string): OnMark =>
  useCallback(
    (mark) => {
      if (!markEvent(matchId, mark)) return;
      const { Heavy, Light } = ImpactFeedbackStyle;
      impactAsync(rallyWinner(mark.outcome) ? Heavy : Light).catch(() => undefined);
    },
    [matchId],
  );
