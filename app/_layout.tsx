export { AppShell as default } from '@/components/shell/AppShell';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** A deep link still has the dashboard beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
