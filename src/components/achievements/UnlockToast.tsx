import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch } from '@/hooks/store';
import type { Badge } from '@/rules/achievements/badges';
import { subscribeToUnlocks } from '@/store/effects/unlockEvents';

import { UnlockRow } from './UnlockRow';

const VISIBLE_DURATION_MS = 5000;

/** Briefly shows, over its parent, a badge that no completion sheet announces. It takes no taps. */
export function UnlockToast(): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const [badges, setBadges] = useState<Badge[]>([]);

  useEffect(() => dispatch(subscribeToUnlocks(setBadges)), [dispatch]);

  useEffect(() => {
    if (badges.length === 0) return;
    const timeout = setTimeout(() => setBadges([]), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [badges]);

  return (
    <View
      aria-live="polite"
      className="pointer-events-none absolute inset-x-3 mt-3 gap-2"
      style={{ top: insets.top }}
    >
      {badges.map((badge) => (
        <View key={badge.id} className="rounded-2xl border-2 border-ink bg-card p-2">
          <UnlockRow badge={badge} />
        </View>
      ))}
    </View>
  );
}
