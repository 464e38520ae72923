import type { ChatMessage } from '@squash/core/chat/api';
import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useUser } from '../../context/session';
import type { Chat } from '../../services/chat';
import { column, space } from '../../theme/theme';
import { NextPage, nextPageLoader, useEndlessScroll } from '../endlessScroll';
import { PageFrame } from '../pageFrame';
import { EmptyState, Loaded, StaleNote, type EmptyStateProps } from '../states';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';

interface ChatThreadProps {
  chat: Chat;
  empty: EmptyStateProps;
  /** Stays in view above the messages. */
  header?: ReactNode;
  /** Which messages stand on the reader's side. By default, those that they sent. */
  isOwn?: (message: ChatMessage) => boolean;
}

/** A whole screen of chat: newest at the foot, older pages as one scrolls up, and a box to write in. */
export function ChatThread({ chat, empty, header, isOwn }: ChatThreadProps): ReactNode {
  const user = useUser();
  const { history, messages, send } = chat;
  const endless = useEndlessScroll(messages.length, nextPageLoader(history));
  return (
    <PageFrame footer={<Composer onSend={send} />}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {messages.length === 0 ? (
        <ScrollView contentContainerStyle={styles.content}>
          <Loaded query={history}>{() => <EmptyState {...empty} />}</Loaded>
        </ScrollView>
      ) : (
        <FlatList
          inverted
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <MessageBubble message={item} own={isOwn?.(item) ?? item.senderId === user.id} />
          )}
          ListHeaderComponent={history.error ? <StaleNote query={history} /> : null}
          ListFooterComponent={<NextPage paging={history} />}
          {...endless}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md },
});
