import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/locales/format';
import { MAX_DEPTH } from '@/services/platform/records/schemas';

const FIRST_LIMIT = 5;

interface Props {
  depth: number | null;
  onChange(depth: number | null): void;
}

export function DepthControl({ depth, onChange }: Props): ReactElement {
  return (
    <>
      <Choice
        label="Scan depth"
        options={[
          { value: null, title: 'Unlimited' },
          { value: depth ?? FIRST_LIMIT, title: 'Limited' },
        ]}
        value={depth}
        onChange={onChange}
      />
      {depth !== null && (
        <View style={styles.stepper}>
          <IconButton
            icon="remove-circle-outline"
            label="Less deep"
            disabled={depth <= 1}
            onPress={() => onChange(depth - 1)}
          />
          <Text variant="strong" aria-live="polite">
            {countOf(depth, 'level')}
          </Text>
          <IconButton
            icon="add-circle-outline"
            label="Deeper"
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
