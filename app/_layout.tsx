export { CrashScreen as ErrorBoundary } from '@/bootstrap/crash-screen';
export { RootNavigator as default } from '@/bootstrap/root-navigator';

// A deep link opens above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
