import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanActivity } from '@/components/scan/ScanStatus';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useScan } from '@/hooks/useScan';
import { useWords } from '@/hooks/useWords';
import { space } from '@/theme/layout';

interface Props {
  /** Keeps a scan's progress or failure at the foot of the screen. */
  pinsScan: boolean;
  children: ReactNode;
}

export function DashboardFrame({ pinsScan, children }: Props): ReactElement {
  const t = useWords();
  const { isRunning, error } = useScan();
  const footer = pinsScan && (isRunning || error !== null) && (
    <View style={isRunning && styles.flush}>
      <ScanActivity />
    </View>
  );
  return (
    <ScreenFrame isTab title={t('shell.tabs.index')} footer={footer}>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // The progress card and the footer each bring their own padding.
  flush: { marginHorizontal: -space.small, marginVertical: -space.small },
});
