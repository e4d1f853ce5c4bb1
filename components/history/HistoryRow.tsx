import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { isShred, type HistoryEntry } from '@/hooks/useHistory';
import { usePalette } from '@/hooks/usePalette';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { joinFacts } from '@/locales/phrases';

import { cleanupWordsOf, shredWordsOf } from './entryWords';

export function HistoryRow({
  entry,
  onDelete,
}: {
  entry: HistoryEntry;
  onDelete(): void;
}): ReactElement {
  const t = useWords();
  const { card, tones } = usePalette();
  const formatPath = usePathFormat();
  const { icon, title, lines, flag, isFinished } = isShred(entry)
    ? shredWordsOf(entry, formatPath)
    : cleanupWordsOf(entry, formatPath);
  const renderUnderside = (): ReactElement => (
    <View style={[styles.underside, { backgroundColor: tones.red.tint }]}>
      <Icon name="trash-outline" color={tones.red.ink} />
    </View>
  );

  return (
    <ReanimatedSwipeable
      enabled={isFinished}
      renderLeftActions={renderUnderside}
      renderRightActions={renderUnderside}
      onSwipeableOpen={onDelete}
    >
      <View
        accessible
        role="group"
        aria-label={joinFacts([title, ...lines, flag])}
        accessibilityActions={
          isFinished ? [{ name: 'delete', label: t('history.deleteEntry') }] : []
        }
        onAccessibilityAction={onDelete}
        style={{ backgroundColor: card }}
      >
        <Row icon={icon} title={title} lines={lines}>
          {flag && <Badge tone="amber" title={flag} />}
        </Row>
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  underside: { width: 120, alignItems: 'center', justifyContent: 'center' },
});
