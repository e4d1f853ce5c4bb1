import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Thumbnail } from '@/components/files/Thumbnail';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup, Section } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { Text, textStyleOf } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { useIsLockHeld } from '@/hooks/useReview';
import { useSettings } from '@/hooks/useSettings';
import { usePathFormat } from '@/hooks/useVolume';
import { formatBytes, quoteName } from '@/locales/format';
import type { ShredTarget } from '@/services/operations/guard/shreddedFile';
import { BUSY } from '@/services/operations/runner/destructiveLock';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { CONFIRMATION_WORD, isConfirmation } from '@/services/tools/shred/passPlan';
import type { ShredOrder } from '@/services/tools/shred/shredder';
import { corners, space, TOUCH_TARGET } from '@/theme/layout';

import { PASS_OPTIONS } from './passOptions';

const PROMPT = `Type ${CONFIRMATION_WORD} to confirm`;

export function ShredForm({
  target,
  onStart,
}: {
  target: ShredTarget;
  onStart(order: ShredOrder): void;
}): ReactElement {
  const palette = usePalette();
  const formatPath = usePathFormat();
  const isLockHeld = useIsLockHeld();
  const [passes, setPasses] = useState(useSettings().defaultPasses);
  const [typed, setTyped] = useState('');

  return (
    <>
      <RowGroup>
        <Row
          picture={<Thumbnail file={target} />}
          title={nameOf(target.path)}
          lines={[
            formatBytes(target.sizeBytes),
            `In ${quoteName(formatPath(parentOf(target.path)))}`,
          ]}
        />
      </RowGroup>
      <Section label="Passes">
        <Choice label="Passes" options={PASS_OPTIONS} value={passes} onChange={setPasses} />
      </Section>
      <Card>
        <Text variant="strong">{PROMPT}</Text>
        <Text variant="caption">
          The file is destroyed from the first write. Cancelling does not bring it back.
        </Text>
        <TextInput
          aria-label={PROMPT}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
          style={[
            textStyleOf('strong'),
            styles.input,
            { color: palette.text, borderColor: palette.muted },
          ]}
        />
        <Banner kind="error" message={isLockHeld && BUSY} />
        <Button
          kind="danger"
          title="Shred file"
          disabled={!isConfirmation(typed) || isLockHeld}
          onPress={() => onStart({ target, passes, typed })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: corners.icon,
    paddingHorizontal: space.medium,
  },
});
