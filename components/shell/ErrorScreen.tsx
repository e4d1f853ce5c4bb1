import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Directed } from '@/components/ui/Directed';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollingContent } from '@/components/ui/Screen';
import { useCrash, useErrorReport } from '@/hooks/useErrorLog';
import { useFollowedLanguage } from '@/hooks/useFollowedLanguage';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';

/** Stands in for the whole app, so it needs no navigator and no query client. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useWords();
  useFollowedLanguage();
  useCrash(error);
  const { share } = useErrorReport();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: usePalette().background }]}>
      <ScrollingContent>
        <Directed style={styles.middle}>
          <EmptyState
            icon={{ icon: 'alert-circle-outline', tone: 'red' }}
            title={t('shell.crashTitle')}
            body={t('shell.crashBody')}
          >
            <Button title={t('common.tryAgain')} onPress={() => void retry()} />
            <Button kind="soft" title={t('shell.shareDetails')} onPress={share} />
          </EmptyState>
        </Directed>
      </ScrollingContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, middle: { marginVertical: 'auto' } });
