import { memo, type ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface Props {
  routeName: string;
  label: string;
  icon: IconName;
  isSelected: boolean;
  onSelect: (routeName: string) => void;
}

export const TabButton = memo(function TabButton({
  routeName,
  label,
  icon,
  isSelected,
  onSelect,
}: Props): ReactNode {
  const tone = isSelected ? 'ink' : 'quiet';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(routeName)}
      className="flex-1 items-center gap-1 pb-2 pt-2.5"
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text variant={isSelected ? 'captionStrong' : 'caption'} tone={tone} fixedSize={12}>
        {label}
      </Text>
    </Touchable>
  );
});
