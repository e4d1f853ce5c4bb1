import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useScan } from '@/hooks/useScan';
import { useSettings } from '@/hooks/useSettings';
import { useWords } from '@/hooks/useWords';

const SETTINGS = { hidden: { showHidden: true }, deep: { scanDepth: null } };

/** Changes the setting that left something out, and scans again. */
export function WiderScanButton({ into }: { into: keyof typeof SETTINGS }): ReactElement {
  const t = useWords();
  const scan = useScan();
  const { update } = useSettings();
  function rescan(): void {
    update(SETTINGS[into]);
    scan.start();
  }
  return (
    <Button
      kind="soft"
      title={t(`scan.wider.${into}`)}
      disabled={scan.isRunning}
      onPress={rescan}
    />
  );
}
