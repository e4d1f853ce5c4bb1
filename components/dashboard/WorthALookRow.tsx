import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSuggestionTotals } from '@/hooks/useFileList';
import { useMoveSuggestions } from '@/hooks/useMove';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { space } from '@/theme/layout';

export function WorthALookRow(): ReactElement | null {
  const t = useWords();
  const totals = useSuggestionTotals();
  const { isCramped } = useTextRoom();
  const { isReadOnly } = useVolume().volume;
  const movable = useMoveSuggestions();
  if (!totals || totals.lists.length + movable.length === 0) return null;
  const { bytes, fileCount } = totals.overall;
  const pill = (
    <Button
      kind="outlined"
      title={t('dashboard.look')}
      label={t('dashboard.lookLabel')}
      onPress={() => router.push('/suggestion')}
    />
  );
  return (
    <RowGroup>
      <Row
        icon={{ icon: 'bulb-outline', tone: 'amber' }}
        title={
          fileCount > 0 && !isReadOnly
            ? t('dashboard.worthALook', { size: formatBytes(bytes) })
            : t('suggestions.title')
        }
        lines={[
          fileCount > 0 ? t('common.files', { count: fileCount }) : t('dashboard.onlyCamera'),
        ]}
        trailing={!isCramped && pill}
        style={styles.row}
      >
        {isCramped && pill}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.small } });
