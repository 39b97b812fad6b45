import type { ReactNode } from 'react';

import { summariseTargets } from '@/rules/races/raceText';
import type { RaceTargets } from '@/rules/races/targets';
import { describeStanding } from '@/rules/races/typicalTimes';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CourseStrip } from './CourseStrip';
import { TimePanel } from './TimePanel';

interface Props {
  targets: RaceTargets;
  onEdit?: () => void;
}

export function GoalPanel({ targets, onEdit }: Props): ReactNode {
  const standing = describeStanding(targets.goal);

  // The button covers the time too, so that tapping either edits it.
  const editButton = onEdit && (
    <Touchable
      label="Edit goal time"
      onPress={onEdit}
      className="absolute inset-0 items-end justify-center"
    >
      <Icon name="edit-2" tone="white" />
    </Touchable>
  );

  return (
    <TimePanel label="Goal time" timeSec={targets.goal.totalSec} action={editButton}>
      <CourseStrip
        splits={targets.splits}
        isHighlighted={({ segment }) => segment.station !== null}
      />
      <Text variant="caption" tone="white">
        {summariseTargets(targets)}
      </Text>
      {standing !== null && (
        <Text variant="caption" tone="white">
          {standing}
        </Text>
      )}
    </TimePanel>
  );
}
