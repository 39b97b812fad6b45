import { type PlanSettings, settingsChanged } from '../slices/plan';
import type { SaveThunk } from '../types';
import { commitAction } from './commitAction';

export function saveSettings(changes: Partial<PlanSettings>): SaveThunk {
  return commitAction(settingsChanged(changes));
}
