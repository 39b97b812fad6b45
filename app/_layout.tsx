import { RenderErrorScreen } from '@/screens/error/RenderErrorScreen';

export { RootLayout as default } from '@/screens/root/RootLayout';

/** Catches an error in a layout. */
export const ErrorBoundary = RenderErrorScreen;

/** Catches an error in one screen, so that the tabs and every other screen keep working. */
export const unstable_settings = { screenErrorBoundary: RenderErrorScreen };
