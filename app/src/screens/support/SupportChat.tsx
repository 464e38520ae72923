import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChatThread } from '../../components/chat/ChatThread';
import { useUser } from '../../context/session';
import { useSupportChat } from '../../services/support';

export default function SupportChat(): ReactNode {
  return (
    <ChatThread
      chat={useSupportChat(useUser().id, '/support', useIsFocused())}
      empty={{
        icon: 'help-buoy-outline',
        title: 'Write to the team',
        message:
          'Ask a question, or tell us about a wrong date, a missing court or a fault. You get an alert when we reply.',
      }}
    />
  );
}
