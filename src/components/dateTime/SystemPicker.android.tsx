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
      is24Hour: true,
      onValueChange: (_event, pickedValue) => onClose(pickedValue),
      onDismiss: () => onClose(null),
      // The library otherwise swallows the error, and the field could not be opened again.
      onError: () => onClose(null),
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}
