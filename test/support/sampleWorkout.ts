import type { Workout } from '@/rules/workout';

export const SAMPLE_WORKOUT: Workout = {
  syncId: 'plan/1/1/1',
  start: new Date('2027-01-11T08:05:00Z'),
  end: new Date('2027-01-11T09:00:00Z'),
  type: 'functionalStrength',
};
