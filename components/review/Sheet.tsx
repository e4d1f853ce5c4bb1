import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Directed } from '@/components/ui/Directed';
import { KEYBOARD_SCROLLABLE } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHasSettled } from '@/hooks/useHasSettled';
import { usePalette } from '@/hooks/usePalette';
import { useSheetPlacement } from '@/hooks/useSheetPlacement';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useWords } from '@/hooks/useWords';
import { corners, MAX_CONTENT_WIDTH, space } from '@/theme/layout';

// The sheet is as tall as this estimate, up to nearly the whole screen, and scrolls beyond it.
const HEIGHT_WITHOUT_ROWS = 480;
const ROW_HEIGHT = 76;

interface SheetProps {
  label: string;
  rowCount: number;
  /** False where a stray tap beside the sheet would throw away something unread. */
  closesOnOutsideTap: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The modal around the sheet keeps screen readers inside it and takes Android's back button. */
export function Sheet({
  label,
  rowCount,
  closesOnOutsideTap,
  onClose,
  children,
}: SheetProps): ReactElement {
  const t = useWords();
  const palette = usePalette();
  const window = useWindowDimensions();
  const { fontScale } = useTextRoom();
  const insets = useSafeAreaInsets();
  const hasSettled = useHasSettled('shown');
  const placement = useSheetPlacement();
  // The height is settled when it opens. A snap point that moves in mid-animation strands the sheet.
  const [firstRowCount] = useState(rowCount);
  const wanted = (HEIGHT_WITHOUT_ROWS + firstRowCount * ROW_HEIGHT) * fontScale + insets.bottom;
  const sideMargin = Math.max((window.width - MAX_CONTENT_WIDTH) / 2, insets.left, insets.right);
  const scrim = [StyleSheet.absoluteFill, { backgroundColor: palette.scrim }];

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        {closesOnOutsideTap && hasSettled ? (
          <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={scrim} />
        ) : (
          <View style={scrim} />
        )}
        <BottomSheet
          {...placement}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enableDynamicSizing={false}
          // A browser scrolls the room for an overdrag into view when the focus moves.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          snapPoints={[Math.min(wanted, window.height - insets.top - space.section)]}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: palette.card, marginHorizontal: sideMargin }]}
        >
          <View style={[styles.handle, { backgroundColor: palette.unscanned }]} />
          <Directed style={styles.fill}>{children}</Directed>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface PageProps<Item> {
  title: string;
  /** When the cover goes, a second tap on it must not land on a button beneath. */
  isCovered?: boolean;
  /** Over the rows. */
  children: ReactNode;
  items: Item[];
  renderRow(item: Item): ReactElement;
  below?: ReactNode;
  /** These stay in view while the rest scrolls. */
  overButtons?: ReactNode;
  buttons: ReactNode;
}

export function SheetPage<Item>({
  title,
  isCovered,
  children,
  items,
  renderRow,
  below,
  overButtons,
  buttons,
}: PageProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const pointerEvents = useHasSettled(isCovered ? 'covered' : 'shown') ? 'auto' : 'none';
  return (
    <>
      <BottomSheetFlatList
        {...KEYBOARD_SCROLLABLE}
        data={items}
        initialNumToRender={12}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text variant="heading" role="heading" aria-live="polite">
              {title}
            </Text>
            {children}
          </View>
        }
        ListFooterComponent={<View style={styles.below}>{below}</View>}
        renderItem={({ item }: { item: Item }) => (
          <>
            <Divider />
            {renderRow(item)}
          </>
        )}
      />
      <View style={[styles.buttons, { paddingBottom: space.medium + bottom, pointerEvents }]}>
        {overButtons}
        <ButtonRow>{buttons}</ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: corners.sheet, borderTopRightRadius: corners.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginVertical: space.medium,
  },
  header: { gap: space.medium, paddingHorizontal: space.screen, paddingBottom: space.medium },
  below: { paddingHorizontal: space.screen },
  buttons: { gap: space.small, paddingHorizontal: space.screen, paddingTop: space.medium },
});
