export { RootNavigator as default } from '@/components/shell/RootNavigator';

/** Puts the tabs beneath a screen that a link opens, so that Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };
