import { ratingText } from '@squash/core/rankings/rating';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useAppNavigation } from '../../navigation/navigate';
import { useAlerts } from '../../services/alerts';
import { PopOverMenu } from './PopOverMenu';

function greetingAt(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function Greeting(): ReactNode {
  const { user } = useSession();
  const navigation = useAppNavigation();
  const unread = useAlerts().firstPage?.unread ?? 0;
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <Row>
      <Column grow style={{ gap: 0 }}>
        <Text variant="small" tone="quiet">
          {greetingAt(new Date().getHours())}
        </Text>
        <Text variant="title" role="heading" aria-level={2} numberOfLines={2}>
          {user?.name || 'Welcome'}
        </Text>
        {user?.complete && (
          <Text variant="label" tone="accent">
            {user.city} · rating {ratingText(user.rating)}
          </Text>
        )}
      </Column>
      {user && (
        <IconButton
          filled
          icon="notifications-outline"
          label={unread > 0 ? `Alerts, ${unread} unread` : 'Alerts'}
          count={unread}
          onPress={() => navigation.navigate('Alerts')}
        />
      )}
      <IconButton filled icon="menu" label="Menu" onPress={() => setMenuOpen(true)} />
      {menuOpen && <PopOverMenu onClose={() => setMenuOpen(false)} />}
    </Row>
  );
}
