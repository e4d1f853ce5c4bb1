import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROTECTED_ICON } from '@/components/icons';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProtection } from '@/hooks/useProtection';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { joinFacts, volumeNameOf } from '@/locales/phrases';
import type { Protection } from '@/services/platform/records/schemas';
import { space, TOUCH_TARGET } from '@/theme/layout';

interface Props {
  protection: Protection;
  isEnded: boolean;
}

/** An ended one keeps its place and leaves a gap where its X was, so a second tap hits nothing. */
export function ProtectedRow({ protection, isEnded }: Props): ReactElement {
  const t = useWords();
  const { unprotect, undoUnprotect } = useProtection();
  const { volumeId, path, secondMounts, lost } = protection;
  const volume = useVolume().mounted.find(({ id }) => id === volumeId);
  const name = path || t('settings.protected.wholeVolume');
  return (
    <Row
      icon={isEnded ? { icon: 'shield-outline', tone: 'amber' } : PROTECTED_ICON}
      title={name}
      lines={[
        volume
          ? t(lost ? 'settings.protected.notFoundOn' : 'settings.protected.on', {
              volume: volumeNameOf(volume),
            })
          : t('settings.protected.volumeAway'),
        secondMounts.length > 0 &&
          t('settings.protected.alsoAt', { paths: joinFacts(secondMounts) }),
      ]}
      trailing={
        isEnded ? (
          <View style={styles.gap} />
        ) : (
          <IconButton
            icon="close"
            label={t('settings.protected.stop', { name })}
            onPress={() => unprotect(protection)}
          />
        )
      }
    >
      {isEnded && (
        <View aria-live="polite" style={styles.undo}>
          <Text>{t('settings.protected.ended')}</Text>
          <Button
            kind="soft"
            icon="arrow-undo-outline"
            title={t('common.undo')}
            label={t('settings.protected.undoLabel', { name })}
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
