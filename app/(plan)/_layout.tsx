export { PlanLayout as default } from '@/screens/root/PlanLayout';

/** Puts the tabs beneath a screen that is opened directly, so that going back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };
