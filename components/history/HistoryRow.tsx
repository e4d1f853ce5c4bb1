import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Directed } from '@/components/ui/Directed';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { isShred, type HistoryEntry } from '@/hooks/useHistory';
import { usePalette } from '@/hooks/usePalette';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatDateTime } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import { space } from '@/theme/layout';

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
  const { mounted } = useVolume();
  const formatPath = usePathFormat();
  const { icon, title, lines, flag, isFinished } = isShred(entry)
    ? shredWordsOf(entry, formatPath)
    : cleanupWordsOf(entry, formatPath, mounted);
  const hasFiles =
    !isShred(entry) && isFinished && (entry.receipt !== null || entry.action === 'trash');
  const renderUnderside = (): ReactElement => (
    <View style={[styles.underside, { backgroundColor: tones.red.tint }]}>
      <Icon name="trash-outline" color={tones.red.ink} />
    </View>
  );

  return (
    // The swipe measures its sides by the direction that the app started in.
    <Directed isRtl={I18nManager.getConstants().isRTL}>
      <ReanimatedSwipeable
        enabled={isFinished}
        renderLeftActions={renderUnderside}
        renderRightActions={renderUnderside}
        onSwipeableOpen={onDelete}
      >
        <Directed>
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
          {hasFiles && (
            <View style={[styles.more, { backgroundColor: card }]}>
              <Button
                kind="soft"
                title={t('history.showFiles')}
                label={t('history.showFilesOf', { title, time: formatDateTime(entry.createdAt) })}
                onPress={() => router.push(`/cleanup/${entry.id}`)}
              />
            </View>
          )}
        </Directed>
      </ReanimatedSwipeable>
    </Directed>
  );
}

const styles = StyleSheet.create({
  more: { alignItems: 'flex-end', paddingHorizontal: space.screen, paddingBottom: space.medium },
  underside: { width: 120, alignItems: 'center', justifyContent: 'center' },
});
