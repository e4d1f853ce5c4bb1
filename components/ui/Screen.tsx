import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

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

interface ListProps<Item> extends FrameProps {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderRow(item: Item, position: number): ReactElement;
  /** Over the rows. */
  children?: ReactNode;
  below?: ReactNode;
  /** Another key starts a new list, scrolled to the top. */
  listKey?: string;
}

/** A screen whose rows form one card, and are drawn only while they are in view. */
export function ListScreen<Item>(props: ListProps<Item>): ReactElement {
  const { items, keyOf, renderRow, children, below, listKey, ...frame } = props;
  const { card } = usePalette();
  return (
    <ScreenFrame {...frame}>
      <FlashList
        {...KEYBOARD_SCROLLABLE}
        key={listKey}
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
        renderItem={({ item, index }) => (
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
        )}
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
