import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { ShredderScreen } from '@/components/shred/ShredderScreen';
import { useWords } from '@/hooks/useWords';

export default function ShredderRoute(): ReactElement {
  const t = useWords();
  return (
    <RequireAccess title={t('shell.tools.shredder')}>
      <ShredderScreen />
    </RequireAccess>
  );
}
