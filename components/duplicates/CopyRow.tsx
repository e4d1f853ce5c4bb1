import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThumbnailButton } from '@/components/files/Thumbnail';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { useOpenElsewhere } from '@/hooks/useOpenElsewhere';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatDateTime } from '@/locales/format';
import { canBeOpened } from '@/services/storage/categories/previews';
import { isKept, type Copy, type KeepRule } from '@/services/tools/duplicates/groups';
import { space } from '@/theme/layout';

import { listOf, wordsForKeeping } from './keepReasons';

interface Props {
  copy: Copy;
  rule: KeepRule;
  refusal: string | false;
  /** Null where no copy can be removed. */
  onMark: ((keeps: boolean) => void) | null;
  onView(): void;
}

export function CopyRow({ copy, rule, refusal, onMark, onView }: Props): ReactElement {
  const t = useWords();
  const otherApp = useOpenElsewhere();
  const path = usePathFormat()(copy.path);
  const keeps = isKept(copy, rule);
  return (
    <View>
      <Row
        picture={<ThumbnailButton file={copy} onPress={onView} />}
        title={path}
        lines={[formatDateTime(copy.modifiedAt), listOf(wordsForKeeping(copy, rule)) || null]}
      />
      <View style={styles.controls}>
        <ButtonRow>
          {onMark && (
            <View style={styles.marks}>
              <Choice
                label={path}
                options={[
                  { value: true, title: t('duplicates.keep') },
                  { value: false, title: t('duplicates.remove'), tone: 'red' },
                ]}
                value={keeps}
                onChange={mark => mark !== keeps && onMark(mark)}
              />
            </View>
          )}
          {canBeOpened(copy) && (
            <Button kind="soft" title={t('common.open')} onPress={() => otherApp.open(copy.path)} />
          )}
        </ButtonRow>
        <Banner message={refusal || otherApp.problemWith(copy.path)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.small, paddingHorizontal: space.screen, paddingBottom: space.medium },
  marks: { flexGrow: 1, maxWidth: '100%' },
});
