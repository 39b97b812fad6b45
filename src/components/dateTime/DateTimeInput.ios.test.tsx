import { fireEvent, render, screen } from '@testing-library/react-native';

import { PhoneProviders } from '@test/support/PhoneProviders';

import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './DateTimeInputProps';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const onChange = jest.fn();

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openPicker(props: Omit<DateTimeInputProps, 'label' | 'onChange'>) {
  render(<DateTimeInput label="When" onChange={onChange} {...props} />, {
    wrapper: PhoneProviders,
  });
  await pressButton('When');
  return screen.UNSAFE_getByProps({ display: 'spinner' });
}

beforeEach(() => void jest.clearAllMocks());

describe('DateTimeInput on iOS', () => {
  it('opens on the local date, and allows the whole of the maximum date', async () => {
    const picker = await openPicker({
      mode: 'date',
      value: '2027-02-01',
      maximumDate: '2027-02-10',
    });

    expect(picker.props).toMatchObject({
      mode: 'date',
      value: new Date('2027-02-01T12:00'),
      maximumDate: new Date('2027-02-10T23:59:59.999'),
    });
  });

  it('reports only the value that the wheels show at Done', async () => {
    const picker = await openPicker({ mode: 'time', value: '07:00' });
    fireEvent(picker, 'valueChange', {}, new Date('2026-01-15T18:00'));
    fireEvent(picker, 'valueChange', {}, new Date('2026-01-15T18:05'));

    await pressButton('Done');

    expect(onChange.mock.calls).toEqual([['18:05']]);
  });

  it('closes and keeps its value at Cancel', async () => {
    const picker = await openPicker({ mode: 'date', value: '2027-02-01' });
    fireEvent(picker, 'valueChange', {}, new Date('2027-02-05T12:00'));

    await pressButton('Cancel');

    expect(onChange).not.toHaveBeenCalled();
    expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: 'Mon 1 Feb 2027' });
  });
});
