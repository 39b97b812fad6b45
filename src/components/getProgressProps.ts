import type { ViewProps } from 'react-native';

/** The accessibility props of an indicator that counts completed sessions. */
export function getProgressProps(
  label: string,
  completedCount: number,
  totalCount: number,
): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': totalCount,
    'aria-valuenow': completedCount,
    'aria-valuetext': `${completedCount} of ${totalCount} sessions`,
  };
}
