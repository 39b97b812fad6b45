import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';
import type { SystemPickerProps } from './SystemPickerProps';

/** On iOS the picker is an inline view, so the app supplies the dialog around it. */
export function SystemPicker({
  title,
  mode,
  initialValue,
  maximumDate,
  onClose,
}: SystemPickerProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog title={title} onClose={() => onClose(null)}>
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display="spinner"
          locale="en-GB"
          value={value}
          maximumDate={maximumDate}
          onValueChange={(_event, pickedValue) => setValue(pickedValue)}
        />
      </View>
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
        <Button label="Done" onPress={() => onClose(value)} />
      </ButtonRow>
    </Dialog>
  );
}
