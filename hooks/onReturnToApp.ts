import { AppState } from 'react-native';

/** Calls `listener` whenever the app comes to the foreground. Returns the way to stop. */
export function onReturnToApp(listener: () => unknown): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
