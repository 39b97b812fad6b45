import type { ReactNode } from 'react';

import { InlineMessage } from '@/components/InlineMessage';
import { WarningPanel } from '@/components/WarningPanel';
import { useAppDispatch } from '@/hooks/store';
import { describeHealthProblem, type HealthProblem } from '@/rules/workoutSyncText';
import { openHealthSettings } from '@/store/thunks/healthPermission';

/** The problems that the athlete can resolve outside the app. */
const ACTION_VERBS: Partial<Record<HealthProblem, string>> = {
  denied: 'Open',
  notInstalled: 'Get',
};

interface Props {
  problem: HealthProblem;
  storeName: string;
}

export function HealthProblemMessage({ problem, storeName }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const message = describeHealthProblem(problem, storeName);
  const actionVerb = ACTION_VERBS[problem];

  if (actionVerb === undefined) return <InlineMessage message={message} tone="warning" />;
  return (
    <WarningPanel
      message={message}
      actionLabel={`${actionVerb} ${storeName}`}
      onAction={() => dispatch(openHealthSettings())}
    />
  );
}
