import { combineSlices } from '@reduxjs/toolkit';

import { deviceSlice } from './slices/device';
import { goalOfferSlice } from './slices/goalOffer';
import { noticeSlice } from './slices/notice';
import { storedSlice } from './slices/stored';
import { todaySlice } from './slices/today';

export const rootReducer = combineSlices(
  storedSlice,
  todaySlice,
  noticeSlice,
  deviceSlice,
  goalOfferSlice,
);
