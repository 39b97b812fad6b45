import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReminderPermission } from '@/device/reminders/ReminderScheduler';

interface DeviceState {
  /** Null until the system has been queried. */
  reminderPermission: ReminderPermission | null;
  /** Null on a platform without a health store. */
  healthStoreName: string | null;
}

const initialState: DeviceState = { reminderPermission: null, healthStoreName: null };

/** What the device last reported. It is never stored, because the system can change it. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    reminderPermissionRead: (device, { payload }: PayloadAction<ReminderPermission>) => {
      device.reminderPermission = payload;
    },
    healthStoreDetected: (device, { payload }: PayloadAction<string>) => {
      device.healthStoreName = payload;
    },
  },
});

export const { reminderPermissionRead, healthStoreDetected } = deviceSlice.actions;
