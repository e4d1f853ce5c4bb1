import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { corners, MAX_CONTENT_WIDTH, space, TOUCH_TARGET } from '@/theme/layout';

import { ActivityStrip } from './ActivityStrip';
import { IconButton } from './Button';
import { Text } from './Text';

export interface FrameProps {
  title: string;
  /** A tab has no way back, and a large title that scrolls away. */
  isTab?: boolean;
  /** The quiet line over a tab's title. */
  eyebrow?: string;
  /** The quiet line under any other title. */
  subtitle?: string;
  action?: ReactNode;
  /** Stays under the top bar. */
  pinned?: ReactNode;
  /** Stays at the bottom. */
  footer?: ReactNode;
  onBack?(): void;
}

function leave(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function LargeTitle({ title, eyebrow, action }: FrameProps): ReactElement {
  return (
    <View style={styles.large}>
      {eyebrow !== undefined && <Text variant="caption">{eyebrow}</Text>}
      <View style={styles.largeRow}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {action}
      </View>
    </View>
  );
}

/** Keeps a screen clear of the system's bars and the keyboard, and narrow enough to read. */
export function ScreenFrame(props: FrameProps & { children: ReactNode }): ReactElement {
  const t = useWords();
  const { title, isTab, action, pinned, footer, onBack = leave, children } = props;
  const palette = usePalette();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <View style={[styles.column, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {!isTab && (
          <View style={styles.bar}>
            <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
            <View style={styles.fill}>
              <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              {props.subtitle !== undefined && (
                <Text variant="caption" aria-live="polite" maxFontSizeMultiplier={1.3}>
                  {props.subtitle}
                </Text>
              )}
            </View>
            {action}
          </View>
        )}
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        <View style={styles.fill}>{children}</View>
        <ActivityStrip />
        {footer ? (
          <View
            style={[
              styles.footer,
              {
                backgroundColor: palette.card,
                borderColor: palette.border,
                paddingBottom: space.medium + bottom,
              },
            ]}
          >
            {footer}
          </View>
        ) : (
          !isTab && <View style={{ height: bottom }} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.tight, padding: space.tight },
  pinned: { paddingHorizontal: space.screen },
  large: { paddingTop: space.small },
  largeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.small,
    minHeight: TOUCH_TARGET,
  },
  footer: {
    gap: space.small,
    paddingHorizontal: space.screen,
    paddingTop: space.medium,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
});
