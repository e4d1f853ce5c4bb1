import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSuggestionTotals } from '@/hooks/useFileList';
import { useShownScan } from '@/hooks/useScan';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { space } from '@/theme/layout';

/** The dashboard's main action. It is there before its figure, so that the rows below stay still. */
export function WorthALookRow(): ReactElement | null {
  const t = useWords();
  const { index, isLoading } = useShownScan();
  const totals = useSuggestionTotals();
  const { isCramped } = useTextRoom();
  const { isReadOnly } = useVolume().volume;
  if (!index && !isLoading) return null;
  const { bytes = 0, fileCount = 0 } = totals?.overall ?? {};
  const pill = (
    <Button
      kind={isReadOnly ? 'outlined' : 'primary'}
      title={isReadOnly ? t('dashboard.look') : t('dashboard.freeUp')}
      onPress={() => router.push('/suggestion')}
    />
  );
  return (
    <RowGroup>
      <Row
        title={
          fileCount > 0 && !isReadOnly
            ? t('dashboard.worthALook', { size: formatBytes(bytes) })
            : t('suggestions.title')
        }
        lines={[
          fileCount > 0
            ? t('common.files', { count: fileCount })
            : Object.values(totals?.each ?? {}).some(total => total.fileCount > 0) &&
              t('dashboard.onlyCamera'),
        ]}
        trailing={!isCramped && pill}
        style={styles.row}
      >
        {isCramped && pill}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.small, paddingEnd: space.small },
});
