import * as Haptics from 'expo-haptics';

/** Haptics only accompany a visible change, so a device that cannot vibrate is not an error. */
function ignoreFailure(): void {}

export function playTapHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreFailure);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure);
}
