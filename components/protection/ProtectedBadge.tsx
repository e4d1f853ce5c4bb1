import type { ReactElement } from 'react';

import { PROTECTED_ICON } from '@/components/icons';
import { Badge } from '@/components/ui/Badge';
import { useWords } from '@/hooks/useWords';

export function ProtectedBadge(): ReactElement {
  const t = useWords();
  return <Badge tone={PROTECTED_ICON.tone} title={t('common.protected')} />;
}
