import { renderHook } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

const exitApp = jest.spyOn(BackHandler, 'exitApp');
const onBack = jest.fn();

beforeEach(() => void jest.clearAllMocks());

describe('useHardwareBack', () => {
  it('replaces the default action while mounted', () => {
    renderHook(() => useHardwareBack(onBack));

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(onBack).toHaveBeenCalledTimes(1);
    expect(exitApp).not.toHaveBeenCalled();
  });

  it('restores the default action once unmounted', () => {
    renderHook(() => useHardwareBack(onBack)).unmount();

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(onBack).not.toHaveBeenCalled();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
