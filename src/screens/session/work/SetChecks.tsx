import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PopIn } from '@/components/PopIn';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playTapHaptic } from '@/device/haptics';
import { useClock } from '@/hooks/useClock';
import { useBlockColours } from '@/hooks/useColours';
import { checkSet, uncheckSet } from '@/rules/session/countdown';
import type { WorkGroup } from '@/rules/session/workGroups';
import type { SessionDraft } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';

interface Props extends Pick<SessionDraft, 'checkedSets' | 'countdown'> {
  group: WorkGroup;
}

export const SetChecks = memo(function SetChecks({
  group: { kind, name, setKeys, restSec },
  checkedSets,
  countdown,
}: Props): ReactNode {
  const { block, editDraft } = useSessionContext();
  const { accent } = useBlockColours(block);
  const clock = useClock();

  function toggleSet(setKey: string): void {
    playTapHaptic();
    editDraft(
      checkedSets[setKey]
        ? uncheckSet(setKey, countdown)
        : checkSet({ setKey, label: name, restSec }, clock.getNow().getTime()),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {setKeys.map((setKey, index) => {
        const isChecked = checkedSets[setKey] ?? false;
        return (
          <Touchable
            key={setKey}
            role="checkbox"
            label={`${name}, ${kind === 'circuit' ? 'round' : 'set'} ${index + 1}`}
            aria-checked={isChecked}
            onPress={() => toggleSet(setKey)}
            className="grow basis-11 items-center justify-center rounded-xl border border-border"
            style={isChecked ? { backgroundColor: accent, borderColor: accent } : undefined}
          >
            {isChecked ? (
              <PopIn>
                <Icon name="check" tone="inverse" />
              </PopIn>
            ) : (
              <Text variant={setKeys.length > 1 ? 'figure' : 'captionStrong'} tone="quiet">
                {setKeys.length > 1 ? index + 1 : 'Tick off'}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
});
