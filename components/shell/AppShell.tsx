import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { Directed } from '@/components/ui/Directed';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { queryClient } from '@/hooks/queryClient';
import { useFollowedLanguage } from '@/hooks/useFollowedLanguage';
import { useLaunch } from '@/hooks/useLaunch';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { reasonOf } from '@/locales/phrases';

import { AppStack } from './AppStack';

void SplashScreen.preventAutoHideAsync();

function Launched(): ReactElement | null {
  const t = useWords();
  const launch = useLaunch();
  const [hasIcons, iconError] = useFonts(Ionicons.font);
  const isReady = !launch.isPending && (hasIcons || iconError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (launch.isSuccess) return <AppStack />;
  return (
    <Screen isTab title={t('common.appName')}>
      <EmptyState
        icon={{ icon: 'alert-circle-outline', tone: 'red' }}
        title={t('shell.launchFailed')}
        body={t('common.reasonAlone', { reason: reasonOf(launch.error) })}
      >
        <Button title={t('common.tryAgain')} onPress={() => void launch.refetch()} />
      </EmptyState>
    </Screen>
  );
}

export function AppShell(): ReactElement {
  const { background, isDark } = usePalette();
  useFollowedLanguage();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <QueryClientProvider client={queryClient}>
        <Directed style={styles.root}>
          <Launched />
        </Directed>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
