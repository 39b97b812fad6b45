import type { WeekRecord } from '@/data/records';

import week01 from './week-01.json';

export const HALF_WEEK_RECORDS = [week01] as WeekRecord[];
