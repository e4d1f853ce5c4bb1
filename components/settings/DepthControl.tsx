import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { MAX_DEPTH } from '@/services/platform/records/schemas';

const FIRST_LIMIT = 5;

interface Props {
  depth: number | null;
  onChange(depth: number | null): void;
}

export function DepthControl({ depth, onChange }: Props): ReactElement {
  const t = useWords();
  return (
    <>
      <Choice
        label={t('settings.depth.title')}
        options={[
          { value: null, title: t('settings.depth.unlimited') },
          { value: depth ?? FIRST_LIMIT, title: t('settings.depth.limited') },
        ]}
        value={depth}
        onChange={onChange}
      />
      {depth !== null && (
        <View style={styles.stepper}>
          <IconButton
            icon="remove-circle-outline"
            label={t('settings.depth.less')}
            disabled={depth <= 1}
            onPress={() => onChange(depth - 1)}
          />
          <Text variant="strong" aria-live="polite">
            {t('settings.depth.levels', { count: depth })}
          </Text>
          <IconButton
            icon="add-circle-outline"
            label={t('settings.depth.more')}
            disabled={depth >= MAX_DEPTH}
            onPress={() => onChange(depth + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
