import { router } from 'expo-router';

/** A screen opened from a link or a reminder may have no history, and returns to Today. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
