import { MATCH_STATUS_LABELS } from '@squash/core/matches/match';
import type { ReactNode } from 'react';
import { Column } from '../../components/layout';
import { Pill, type PillTone } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { UploadState } from '../../services/scoring/uploadState';

const LABELS: Record<UploadState['kind'], string> = {
  ...MATCH_STATUS_LABELS,
  saved: 'Saved here',
  uploading: 'Uploading',
  refused: 'Refused',
  unsaved: 'Not saved',
};

const TONES: Partial<Record<UploadState['kind'], PillTone>> = {
  confirmed: 'good',
  saved: 'warning',
  live: 'accent',
  disputed: 'live',
  refused: 'live',
  unsaved: 'live',
};

export function UploadStatus({ kind, detail }: UploadState): ReactNode {
  return (
    <Column gap="xs">
      <Pill label={LABELS[kind]} tone={TONES[kind]} />
      {detail && (
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      )}
    </Column>
  );
}
