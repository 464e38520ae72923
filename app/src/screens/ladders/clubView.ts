import type { ReactNode } from 'react';

export interface ClubViewProps {
  clubId: string;
  /** Scrolls with the list, above it. */
  header: ReactNode;
}
