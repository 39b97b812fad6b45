import type { WeekRecord } from '@/data/records';

import week01 from './week-01.json';
import week02 from './week-02.json';
import week03 from './week-03.json';
import week04 from './week-04.json';
import week05 from './week-05.json';
import week06 from './week-06.json';
import week07 from './week-07.json';
import week08 from './week-08.json';
import week09 from './week-09.json';
import week10 from './week-10.json';
import week11 from './week-11.json';
import week12 from './week-12.json';

export const FULL_WEEK_RECORDS = [
  week01,
  week02,
  week03,
  week04,
  week05,
  week06,
  week07,
  week08,
  week09,
  week10,
  week11,
  week12,
] as WeekRecord[];
