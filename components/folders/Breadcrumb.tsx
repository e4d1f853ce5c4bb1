import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { FolderTrail } from '@/hooks/useFolderTrail';
import { usePalette } from '@/hooks/usePalette';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { isRightToLeft } from '@/locales/i18n';
import { volumeNameOf } from '@/locales/phrases';
import { joinPath, segmentsUnder } from '@/services/platform/device/paths';
import { space } from '@/theme/layout';

export function Breadcrumb({ trail }: { trail: FolderTrail }): ReactElement {
  const t = useWords();
  const { text, tones } = usePalette();
  const { volume } = useVolume();
  const { root } = volume;
  const scroller = useRef<ScrollView>(null);
  const names = segmentsUnder(root, trail.path) ?? [];

  return (
    <ScrollView
      horizontal
      testID="sideways"
      ref={scroller}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={width =>
        scroller.current?.scrollTo({ x: isRightToLeft() ? -width : width, animated: false })
      }
      style={styles.strip}
      contentContainerStyle={styles.crumbs}
    >
      {[volumeNameOf(volume), ...names].map((name, depth) => (
        <Fragment key={depth}>
          {depth > 0 && <Icon name="chevron-forward" size={14} />}
          <Tappable
            label={t('files.goTo', { name })}
            onPress={() => trail.open(joinPath(root, names.slice(0, depth).join('/')))}
            style={styles.crumb}
          >
            <Text
              variant="strong"
              numberOfLines={1}
              color={depth === names.length ? text : tones.green.ink}
            >
              {name}
            </Text>
          </Tappable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  crumbs: { alignItems: 'center' },
  crumb: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.tight },
});
