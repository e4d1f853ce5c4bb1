import { useState, type ReactElement } from 'react';

import { Thumbnail } from '@/components/files/Thumbnail';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup, Section } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useIsLockHeld } from '@/hooks/useReview';
import { useSettings } from '@/hooks/useSettings';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, quoteName } from '@/locales/format';
import { reasonAlone } from '@/locales/phrases';
import type { ShredTarget } from '@/services/operations/guard/shreddedFile';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { CONFIRMATION_WORD, isConfirmation } from '@/services/tools/shred/passPlan';
import type { ShredOrder } from '@/services/tools/shred/shredder';

import { passOptions } from './passOptions';

export function ShredForm({
  target,
  onStart,
}: {
  target: ShredTarget;
  onStart(order: ShredOrder): void;
}): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const isLockHeld = useIsLockHeld();
  const [passes, setPasses] = useState(useSettings().defaultPasses);
  const [typed, setTyped] = useState('');
  const prompt = t('shred.prompt', { word: CONFIRMATION_WORD });

  return (
    <>
      <RowGroup>
        <Row
          picture={<Thumbnail file={target} />}
          title={nameOf(target.path)}
          lines={[
            formatBytes(target.sizeBytes),
            t('common.inFolder', { folder: quoteName(formatPath(parentOf(target.path))) }),
          ]}
        />
      </RowGroup>
      <Section label={t('shred.passesTitle')}>
        <Choice
          label={t('shred.passesTitle')}
          options={passOptions()}
          value={passes}
          onChange={setPasses}
        />
      </Section>
      <Card>
        <Text variant="strong">{prompt}</Text>
        <Text variant="caption">{t('shred.warning')}</Text>
        <TextField
          aria-label={prompt}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Banner kind="error" message={isLockHeld && reasonAlone('BUSY')} />
        <Button
          kind="danger"
          title={t('shred.start')}
          disabled={!isConfirmation(typed) || isLockHeld}
          onPress={() => onStart({ target, passes, typed })}
        />
      </Card>
    </>
  );
}
