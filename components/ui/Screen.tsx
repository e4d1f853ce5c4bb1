import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { corners, space } from '@/theme/layout';

import { Divider } from './Card';
import { LargeTitle, ScreenFrame, type FrameProps } from './ScreenFrame';

/** In a browser, a list of plain text scrolls by keyboard only if it can take the focus. */
export const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

export function ScrollingContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      {...KEYBOARD_SCROLLABLE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.stack, styles.grow]}
    >
      {children}
    </ScrollView>
  );
}

export function Screen({ children, ...frame }: FrameProps & { children: ReactNode }): ReactElement {
  return (
    <ScreenFrame {...frame}>
      <ScrollingContent>
        {frame.isTab && <LargeTitle {...frame} />}
        {children}
      </ScrollingContent>
    </ScreenFrame>
  );
}

/** A row's size can be reported after the row has gone, and FlashList throws if it hears of that. */
function Cell({ onLayout, index: _index, ...props }: ViewProps & { index: number }): ReactElement {
  const isMounted = useRef(true);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return <View {...props} onLayout={event => isMounted.current && onLayout?.(event)} />;
}

interface ListProps<Item> extends FrameProps {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderRow(item: Item, position: number): ReactElement;
  /** Over the rows. */
  children?: ReactNode;
  below?: ReactNode;
  /** Another key scrolls back to the top. */
  listKey?: string;
  /** The rows stand on the screen's ground, and not in a card. */
  isBare?: boolean;
  /** Rows of one type are drawn in each other's place. */
  typeOf?(item: Item): string;
  onEndReached?(): void;
  onScroll?(): void;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A screen whose rows form one card, and are drawn only while they are in view. */
export function ListScreen<Item>(props: ListProps<Item>): ReactElement {
  const {
    items,
    keyOf,
    renderRow,
    children,
    below,
    listKey,
    isBare,
    typeOf,
    onEndReached,
    onScroll,
    listRef,
    ...frame
  } = props;
  const { card } = usePalette();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = listRef ?? ownRef;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [list, listKey]);
  return (
    <ScreenFrame {...frame}>
      <FlashList
        {...KEYBOARD_SCROLLABLE}
        ref={list}
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        getItemType={typeOf}
        onEndReached={onEndReached}
        onScroll={onScroll}
        data={items}
        keyExtractor={keyOf}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[styles.stack, styles.header]}>
            {frame.isTab && <LargeTitle {...frame} />}
            {children}
          </View>
        }
        ListFooterComponent={<View style={[styles.stack, styles.below]}>{below}</View>}
        renderItem={({ item, index }) =>
          isBare ? (
            renderRow(item, index)
          ) : (
            <View
              style={[
                styles.cell,
                { backgroundColor: card },
                index === 0 && styles.first,
                index === items.length - 1 && styles.last,
              ]}
            >
              {index > 0 && <Divider />}
              {renderRow(item, index)}
            </View>
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.screen,
    paddingTop: space.small,
    paddingBottom: space.section,
  },
  stack: { gap: space.medium },
  grow: { flexGrow: 1 },
  header: { marginBottom: space.small },
  below: { marginTop: space.small },
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  last: { borderBottomLeftRadius: corners.card, borderBottomRightRadius: corners.card },
});
