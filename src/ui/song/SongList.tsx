import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadingEdges } from '../components/FadingEdges';
import { useScrollContentStyle } from '../components/use-scroll-content-style';
import { ROW_GAP } from '../theme/metrics';

const NO_SCROLL_ANCHORING = { disabled: true };

interface SongListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'onEndReached'
  | 'refreshControl'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
> {
  /** The list scrolls to its top when this changes, and keeps its offset for other new `data`. */
  contentKey: string;
}

function RowGap(): ReactNode {
  return <View style={styles.gap} />;
}

export function SongList<Item>({ contentKey, ...listProps }: SongListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const contentStyle = useScrollContentStyle();
  useScrollToTop(listRef);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);

  return (
    <FadingEdges>
      <FlashList
        ref={listRef}
        testID="song-list"
        indicatorStyle="white"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={contentStyle}
        ItemSeparatorComponent={RowGap}
        {...listProps}
      />
    </FadingEdges>
  );
}

const styles = StyleSheet.create({
  gap: { height: ROW_GAP },
});
