import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimeInput } from './DateTimeInput';

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const onChange = jest.fn();

const dateInput = (
  <DateTimeInput
    label="Date"
    mode="date"
    value="2027-02-01"
    maximumDate="2027-02-10"
    onChange={onChange}
  />
);
const timeInput = <DateTimeInput label="Time" mode="time" value="07:00" onChange={onChange} />;

async function openPicker() {
  fireEvent.press(await screen.findByRole('button'));
  return openDialog.mock.lastCall![0];
}

async function pickValue(value: Date) {
  const { onValueChange } = await openPicker();
  act(() => onValueChange?.({ nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } }, value));
}

beforeEach(() => void jest.clearAllMocks());

describe('DateTimeInput on Android', () => {
  it('opens on the local date, and allows the whole of the maximum date', async () => {
    render(dateInput);

    expect(await openPicker()).toMatchObject({
      mode: 'date',
      value: new Date('2027-02-01T12:00'),
      maximumDate: new Date('2027-02-10T23:59:59.999'),
    });
  });

  it('reports a picked date as a local date', async () => {
    render(dateInput);

    await pickValue(new Date('2027-02-05T23:50'));

    expect(onChange.mock.calls).toEqual([['2027-02-05']]);
  });

  it('reports a picked time on the 24-hour clock', async () => {
    render(timeInput);

    await pickValue(new Date('2026-01-15T18:05'));

    expect(onChange.mock.calls).toEqual([['18:05']]);
  });

  it('does not reopen the dialog when it renders again', async () => {
    render(timeInput);
    await openPicker();

    screen.rerender(<DateTimeInput label="Time" mode="time" value="07:00" onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'] as const)(
    'changes nothing and can reopen after %s',
    async (callbackName) => {
      render(dateInput);
      const options = await openPicker();

      act(() => options[callbackName]?.(new Error('No activity.')));
      await openPicker();

      expect(onChange).not.toHaveBeenCalled();
      expect(openDialog).toHaveBeenCalledTimes(2);
    },
  );
});
