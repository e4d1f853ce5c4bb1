import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useWords } from '@/hooks/useWords';
import { space } from '@/theme/layout';

import { Bar } from './Bar';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** With less room than this for the words, Cancel moves below them. */
const WORDS_WIDTH = 140;

interface Props {
  title: string;
  lines?: string[];
  /** From 0 to 1, where the end is known. */
  share?: number;
  onCancel?(): void;
  /** It ends before anyone would leave the app. */
  isBrief?: boolean;
}

export function ProgressCard({ title, lines = [], share, onCancel, isBrief }: Props): ReactElement {
  const t = useWords();
  const { green } = usePalette().tones;
  const { fontScale } = useTextRoom();
  return (
    <Card>
      <View style={styles.top}>
        {share === undefined && <ActivityIndicator aria-label={title} color={green.ink} />}
        <View style={[styles.words, { flexBasis: WORDS_WIDTH * Math.min(fontScale, 1.5) }]}>
          <Text variant="strong">{title}</Text>
          {lines.map((line, position) => (
            <Text key={position} variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {line}
            </Text>
          ))}
        </View>
        {onCancel && <Button kind="soft" title={t('common.cancel')} onPress={onCancel} />}
      </View>
      {share !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.floor(share * 100)}
        >
          <Bar height={10} segments={[{ share, color: green.solid }]} />
        </View>
      )}
      {/* From Android 14 a process is frozen soon after it leaves the screen. */}
      {!isBrief && <Text variant="caption">{t('common.keepOpen')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.medium },
  words: { flexGrow: 1, flexShrink: 1 },
});
