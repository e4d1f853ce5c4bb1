export { AppShell as default } from '@/components/shell/AppShell';

/** A deep link still has the dashboard beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
