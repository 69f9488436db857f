import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { NextPageRow } from '@/components/PagedList';
import { StayRequestCard } from '@/components/StayRequestCard';
import { formatDaySeparator } from '@/lib/format';
import { createStyles } from '@/theme';

import { MessageRow } from './MessageRow';
import type { TimelineItem } from './timeline';
import type { MessageHistory } from './use-thread';

const scrollAnchoring = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };

type MessageListProps = {
  items: TimelineItem[];
  memberName: string;
  /** Absent once the thread's first message is loaded. */
  history?: MessageHistory;
};

function isFarFromEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
  const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distance > layoutMeasurement.height * scrollAnchoring.autoscrollToBottomThreshold;
}

export function MessageList({ items, memberName, history }: MessageListProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const scrollToLatest = useCallback(() => listRef.current?.scrollToEnd({ animated: true }), []);

  const lastItem = items.at(-1);
  const queuedItemId =
    lastItem?.type === 'message' && lastItem.status === 'pending' ? lastItem.id : undefined;
  useEffect(() => {
    if (queuedItemId) scrollToLatest();
  }, [queuedItemId, scrollToLatest]);

  return (
    <View testID="messages" style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <TimelineRow item={item} memberName={memberName} />}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={scrollAnchoring}
        onStartReached={history?.hasFailed ? undefined : history?.loadOlderMessages}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setIsScrolledBack(isFarFromEnd(nativeEvent))}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={history && <HistoryStatus {...history} />}
      />
      {isScrolledBack && (
        <IconButton
          icon="arrow-down"
          variant="floating"
          label="Go to the latest message"
          onPress={scrollToLatest}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

function HistoryStatus({ hasFailed, loadOlderMessages }: MessageHistory) {
  return (
    <NextPageRow
      query={{ isFetchingNextPage: !hasFailed, isFetchNextPageError: hasFailed, loadMore: loadOlderMessages }}
    />
  );
}

function TimelineRow({ item, memberName }: { item: TimelineItem; memberName: string }) {
  const styles = useStyles();
  switch (item.type) {
    case 'message':
      return <MessageRow {...item} memberName={memberName} />;
    case 'request':
      return (
        <View style={styles.request}>
          <StayRequestCard request={item.request} />
        </View>
      );
    case 'day':
      return (
        <AppText role="heading" variant="captionBold" color="textMuted" align="center" style={styles.day}>
          {formatDaySeparator(item.time)}
        </AppText>
      );
  }
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  request: { paddingBottom: spacing.md },
  latestButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
}));
