import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '@/components/ui/Button';
import { KEYBOARD_SCROLLABLE } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHasSettled } from '@/hooks/useHasSettled';
import { usePalette } from '@/hooks/usePalette';
import { useTextRoom } from '@/hooks/useTextRoom';
import { corners, MAX_CONTENT_WIDTH, space } from '@/theme/layout';

export interface SheetLine {
  text: string;
  note?: string;
}

export interface SheetContent {
  title: string;
  header: ReactNode;
  lines: SheetLine[];
  below?: ReactNode;
  /** They stay in view while the rest scrolls. */
  buttons: ReactNode;
}

// The sheet is as tall as this estimate, up to nearly the whole screen, and scrolls beyond it.
const HEIGHT_WITHOUT_LINES = 320;
const LINE_HEIGHT = 56;

/** The modal around the sheet keeps screen readers inside it and takes Android's back button. */
export function Sheet(props: SheetContent & { onClose(): void }): ReactElement {
  const { title, header, lines, below, buttons, onClose } = props;
  const palette = usePalette();
  const window = useWindowDimensions();
  const { fontScale } = useTextRoom();
  const insets = useSafeAreaInsets();
  const pointerEvents = useHasSettled(title) ? 'auto' : 'none';
  const wanted = (HEIGHT_WITHOUT_LINES + lines.length * LINE_HEIGHT) * fontScale + insets.bottom;
  const sideMargin = Math.max((window.width - MAX_CONTENT_WIDTH) / 2, insets.left, insets.right);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={false}
          snapPoints={[Math.min(wanted, window.height - insets.top - space.section)]}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: palette.card, marginHorizontal: sideMargin }]}
        >
          <View style={[styles.handle, { backgroundColor: palette.unscanned }]} />
          <BottomSheetFlatList
            {...KEYBOARD_SCROLLABLE}
            data={lines}
            initialNumToRender={20}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <View style={styles.header}>
                <Text variant="heading" role="heading" aria-live="polite">
                  {title}
                </Text>
                {header}
              </View>
            }
            ListFooterComponent={<View>{below}</View>}
            renderItem={({ item }: { item: SheetLine }) => (
              <View style={[styles.line, { borderColor: palette.border }]}>
                <Text>{item.text}</Text>
                {item.note !== undefined && <Text variant="caption">{item.note}</Text>}
              </View>
            )}
          />
          <View
            style={[styles.buttons, { paddingBottom: space.medium + insets.bottom, pointerEvents }]}
          >
            <ButtonRow>{buttons}</ButtonRow>
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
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
  content: { paddingHorizontal: space.screen },
  header: { gap: space.medium, paddingBottom: space.medium },
  line: { paddingVertical: space.small, borderTopWidth: StyleSheet.hairlineWidth },
  buttons: { paddingHorizontal: space.screen, paddingTop: space.medium },
});
