import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { useRefreshControl } from '@/hooks/use-refresh-control';
import { createStyles, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { useContentPadding } from './content-padding';
import { QueryFallback, type QueryFallbackOptions, type QueryStatus } from './QueryFallback';

type NextPageStatus = { isFetchingNextPage: boolean; isFetchNextPageError: boolean; loadMore: () => void };

type PagedListProps<Item> = QueryFallbackOptions &
  Pick<FlashListProps<Item>, 'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData' | 'drawDistance'> & {
    /** The result of `usePagedQuery`. */
    query: QueryStatus & NextPageStatus & { data: unknown; items: Item[] };
    /** Shown when the list has loaded and has no rows. */
    empty: ReactElement;
    /** Scrolls with the rows and stays mounted in every state, so a search field keeps its focus. */
    header?: ReactElement | null;
    ref?: RefObject<FlashListRef<Item> | null>;
  };

function getItemKey(item: object, index: number) {
  return String('id' in item ? item.id : index);
}

export function PagedList<Item extends object>({
  query,
  empty,
  header,
  skeleton,
  unavailable,
  ref,
  ...listProps
}: PagedListProps<Item>) {
  const styles = useStyles();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);
  const [listHeight, setListHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const emptyHeight = Math.max(0, listHeight - headerHeight - padding.paddingTop - padding.paddingBottom);

  return (
    <View style={styles.container} onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={query.items}
        keyExtractor={getItemKey}
        contentContainerStyle={padding}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        // By default FlashList keeps the scroll anchor, which hides rows that arrive at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
        onEndReachedThreshold={1.5}
        onScrollBeginDrag={Keyboard.dismiss}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <View
            style={header && styles.header}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            {header}
          </View>
        }
        ListEmptyComponent={
          <View style={{ minHeight: emptyHeight }}>
            {query.data ? (
              empty
            ) : (
              <QueryFallback query={query} skeleton={skeleton} unavailable={unavailable} />
            )}
          </View>
        }
        ListFooterComponent={<NextPageRow query={query} />}
        {...listProps}
      />
    </View>
  );
}

function Separator() {
  return <View style={useStyles().separator} />;
}

export function NextPageRow({ query }: { query: NextPageStatus }) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (query.isFetchingNextPage) {
    return (
      <View accessible role="progressbar" aria-label="Loading more" style={styles.nextPage}>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
    );
  }
  if (!query.isFetchNextPageError) return null;

  return (
    <View style={styles.nextPage}>
      <AppText role="alert" variant="secondary" color="textMuted" align="center">
        We couldn’t load more.
      </AppText>
      <Button label="Retry" icon="refresh" variant="text" onPress={query.loadMore} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flex: 1 },
  header: { gap: spacing.sm, paddingBottom: 10 },
  separator: { height: 10 },
  nextPage: { alignItems: 'center', paddingTop: spacing.lg },
}));
