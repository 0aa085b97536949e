export { AppRoot as default } from '@/features/shell/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/features/settings/CrashScreen';

// A deep link opens above the tabs, so Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
