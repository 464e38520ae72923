import { useEffect } from 'react';
import { navigationRef, openPath } from '../../navigation/navigate';
import { interruptedMatch } from '../../services/scoring/openMatch';
import { useMatchUploads } from '../../services/scoring/useMatchUploads';

async function reopenInterruptedMatch(): Promise<void> {
  const id = await interruptedMatch();
  if (!id) return;
  // A link that opened the app comes first.
  const reopen = (): void => {
    if (navigationRef.getCurrentRoute()?.name === 'Home') openPath(`/score/${id}`);
  };
  if (navigationRef.isReady()) reopen();
  else navigationRef.addListener('ready', reopen);
}

export default function ScoringBackground(): null {
  useMatchUploads();
  useEffect(() => void reopenInterruptedMatch(), []);
  return null;
}
