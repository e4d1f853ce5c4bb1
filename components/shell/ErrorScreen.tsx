import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollingContent } from '@/components/ui/Screen';
import { useCrash, useErrorReport } from '@/hooks/useErrorLog';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';

/** Stands in for the whole app, so it needs no navigator and no query client. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useWords();
  useCrash(error);
  const { share } = useErrorReport();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: usePalette().background }]}>
      <ScrollingContent>
        <View style={styles.middle}>
          <EmptyState
            icon={{ icon: 'alert-circle-outline', tone: 'red' }}
            title={t('shell.crashTitle')}
            body={t('shell.crashBody')}
          >
            <Button title={t('common.tryAgain')} onPress={() => void retry()} />
            <Button kind="soft" title={t('shell.shareDetails')} onPress={share} />
          </EmptyState>
        </View>
      </ScrollingContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, middle: { marginVertical: 'auto' } });
