import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasSettled } from '@/hooks/useHasSettled';

/** Covers the screen for a moment, so that the second half of a double tap lands on nothing. */
export function TapShield(): ReactElement | null {
  if (useHasSettled('shown')) return null;
  // Android leaves out a view that only takes up room, and the tap would pass through.
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
