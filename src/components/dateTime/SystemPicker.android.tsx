import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import type { SystemPickerProps } from './SystemPickerProps';

/** Opens Android's dialog once. The library's component would reopen it on every render. */
export function SystemPicker({
  mode,
  initialValue,
  maximumDate,
  onClose,
}: SystemPickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      maximumDate,
      onValueChange: (_event, pickedValue) => onClose(pickedValue),
      onDismiss: () => onClose(null),
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}
