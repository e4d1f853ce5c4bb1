import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LOCKED_ICON } from '@/components/icons';
import { Row, type RowProps } from '@/components/ui/Row';
import { useBreakdown } from '@/hooks/useBreakdown';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';

export function NotScannedRow(props: Partial<RowProps>): ReactElement {
  const t = useWords();
  const breakdown = useBreakdown();
  return (
    <Row
      icon={LOCKED_ICON}
      title={t('category.notScanned')}
      value={formatBytes(breakdown?.unscannedBytes ?? 0)}
      onPress={() => router.push('/not-scanned')}
      {...props}
    />
  );
}
