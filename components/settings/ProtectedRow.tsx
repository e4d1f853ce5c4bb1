import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROTECTED_ICON } from '@/components/icons';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProtection } from '@/hooks/useProtection';
import { useVolume } from '@/hooks/useVolume';
import type { Protection } from '@/services/platform/records/schemas';
import { space, TOUCH_TARGET } from '@/theme/layout';

interface Props {
  protection: Protection;
  isEnded: boolean;
}

/** An ended one keeps its place and leaves a gap where its X was, so a second tap hits nothing. */
export function ProtectedRow({ protection, isEnded }: Props): ReactElement {
  const { unprotect, undoUnprotect } = useProtection();
  const { volumeId, path, secondMounts, lost } = protection;
  const where = useVolume().mounted.find(({ id }) => id === volumeId)?.label;
  const name = path || 'Everything';
  return (
    <Row
      icon={isEnded ? { icon: 'shield-outline', tone: 'amber' } : PROTECTED_ICON}
      title={name}
      lines={[
        where
          ? `${lost ? 'Not found on' : 'On'} ${where}`
          : 'On a card or drive that is not here now',
        secondMounts.length > 0 && `Also appears as ${secondMounts.join(', ')}`,
      ]}
      trailing={
        isEnded ? (
          <View style={styles.gap} />
        ) : (
          <IconButton
            icon="close"
            label={`Stop protecting ${name}`}
            onPress={() => unprotect(protection)}
          />
        )
      }
    >
      {isEnded && (
        <View aria-live="polite" style={styles.undo}>
          <Text>No longer protected</Text>
          <Button
            kind="soft"
            icon="arrow-undo-outline"
            title="Undo"
            label={`Undo, protect ${name} again`}
            onPress={() => undoUnprotect(protection)}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  gap: { width: TOUCH_TARGET },
  undo: { alignItems: 'flex-start', gap: space.small },
});
