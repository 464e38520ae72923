import type { ComponentProps, ReactNode } from 'react';
import { Column, Row } from '../../components/layout';
import { PlayerLink } from '../players/PlayerLink';

/** A link to a player, with room beside it for one action. */
export function PersonRow({
  action,
  ...link
}: ComponentProps<typeof PlayerLink> & { action?: ReactNode }): ReactNode {
  return (
    <Row>
      <Column grow>
        <PlayerLink {...link} />
      </Column>
      {action}
    </Row>
  );
}
