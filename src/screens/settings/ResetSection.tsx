import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { NewCycleDialog } from '@/components/plan/NewCycleDialog';
import { Section } from '@/components/Section';
import { navigateBack } from '@/hooks/navigateBack';
import { useAppDispatch } from '@/hooks/store';
import { allDataDeleted } from '@/store/events';
import { commitAction } from '@/store/thunks/commitAction';

import { ActionRow } from './ActionRow';

export function ResetSection(): ReactNode {
  const dispatch = useAppDispatch();
  const [openDialog, setOpenDialog] = useState<'restart' | 'delete' | null>(null);

  function closeDialog(): void {
    setOpenDialog(null);
  }

  function handleCycleStarted(): void {
    closeDialog();
    navigateBack();
  }

  return (
    <View className="pt-5">
      <Section title="Start again">
        <Card variant="rows">
          <ActionRow
            label="Restart cycle"
            description="Go back to week 1 and keep your history."
            icon="rotate-ccw"
            onPress={() => setOpenDialog('restart')}
          />
          <View className="h-px bg-border" />
          <ActionRow
            label="Delete all data"
            description="Erase everything Sledline has saved here."
            icon="trash-2"
            tone="danger"
            onPress={() => setOpenDialog('delete')}
          />
        </Card>
      </Section>
      {openDialog === 'restart' && (
        <NewCycleDialog
          title="Restart cycle"
          onStarted={handleCycleStarted}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete all data?"
          message="This erases your plan, log, weights, races and badges, and cancels your reminders. It can’t be undone. Workouts already in your health store stay there."
          confirmLabel="Delete everything"
          isDestructive
          onConfirm={() => dispatch(commitAction(allDataDeleted()))}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}
