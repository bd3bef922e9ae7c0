import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { messageQueued } from '../../store/chat/messageQueueSlice';
import { useAppDispatch } from '../../store/hooks';
import { subscribeToAction } from '../../store/realtime/subscribeToAction';
import { createStyles } from '../../theme/createStyles';
import type { ChatMessage, MessageRowData } from './buildMessageRows';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';

// A new message scrolls into view only if the reader is already near the newest one.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  /** Newest first. */
  rows: MessageRowData[];
  isGroupChat: boolean;
  canModerate: boolean;
  /** Shown above the oldest row. */
  header: ReactElement | null;
  onOldestReached?(): void;
}

/** The list is inverted, so that neither older pages nor the keyboard move the visible rows. */
export function MessageList({
  rows,
  isGroupChat,
  canModerate,
  header,
  onOldestReached,
}: MessageListProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlatList<MessageRowData>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage | null>(null);

  useEffect(
    () => dispatch(subscribeToAction(messageQueued, () => scrollToNewest(listRef.current))),
    [dispatch],
  );

  return (
    <View style={styles.container}>
      <FlatList
        inverted
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={({ item: { key, ...row } }) => (
          <MessageRow {...row} isGroupChat={isGroupChat} onOpenMenu={setSelectedMessage} />
        )}
        initialNumToRender={20}
        ListFooterComponent={header}
        ListFooterComponentStyle={styles.header}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={onOldestReached}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > SCROLL_ANCHORING.autoscrollToTopThreshold)
        }
      />
      {isScrolledUp && (
        <IconButton
          icon="arrow-down"
          label="Go to newest message"
          color="primaryText"
          style={styles.newestButton}
          onPress={() => scrollToNewest(listRef.current)}
        />
      )}
      {selectedMessage && (
        <MessageMenu
          message={selectedMessage}
          canModerate={canModerate}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </View>
  );
}

function scrollToNewest(list: FlatList<MessageRowData> | null): void {
  list?.scrollToOffset({ offset: 0 });
}

const useStyles = createStyles(({ shadow, spacing }) => ({
  container: { flex: 1 },
  content: { flexGrow: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexGrow: 1 },
  newestButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md, boxShadow: shadow },
}));
