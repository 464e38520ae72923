import type { ReactNode } from 'react';

/** A style does it here, since an unseen character would defeat the browser's search and copy. */
export const keepScoresWhole = (text: string): ReactNode =>
  text.split(/(\d+–\d+)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  );
