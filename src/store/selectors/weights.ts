import { createSelector } from '@reduxjs/toolkit';

import { listPersonalBests } from '@/rules/weights/personalBests';

import { selectLogEntries } from './log';

export const selectPersonalBests = createSelector([selectLogEntries], listPersonalBests);
