import { roundToStep } from '../numbers';

const IMPROVEMENT_PERCENTS = [3, 6];
const GOAL_STEP_SEC = 10;

export interface GoalSuggestion {
  name: string;
  goalSec: number;
}

export function listGoalSuggestions(totalSec: number): GoalSuggestion[] {
  return [
    { name: 'Match it', goalSec: totalSec },
    ...IMPROVEMENT_PERCENTS.map((percent) => ({
      name: `${percent}% faster`,
      goalSec: roundToStep(totalSec * (1 - percent / 100), GOAL_STEP_SEC),
    })),
  ];
}
