import { type ReactNode, useEffect, useState } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SessionShareSheet } from '@/components/completion/SessionShareSheet';
import { UndoCompletionDialog } from '@/components/completion/UndoCompletionDialog';
import { IconButton } from '@/components/IconButton';
import { NoteField } from '@/components/NoteField';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { getBlockForWeek } from '@/data/blocks';
import { navigateBack } from '@/hooks/navigateBack';
import { useAppDispatch } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { createEntryForm, hasEntryChanges, listAddableExerciseIds } from '@/rules/log/entryForm';
import { getCompletionTitle } from '@/rules/log/entryText';
import type { LogEntry } from '@/rules/logEntries';
import { NOTE_FIELD_ID, parseCompletionInput } from '@/rules/session/completionInput';
import { editCompletion } from '@/store/thunks/completions';

import { EntryFacts } from './EntryFacts';
import { EntryWeights } from './EntryWeights';

interface Props {
  entry: LogEntry;
  /** True from the opening of the confirmation dialog. */
  isDeleting: boolean;
  onDeletingChange: (isDeleting: boolean) => void;
}

export function LogEntryEditor({ entry, isDeleting, onDeletingChange }: Props): ReactNode {
  const { completion } = entry;
  const dispatch = useAppDispatch();
  const block = getBlockForWeek(completion.week);
  const { accent } = useBlockColours(block);
  const { getFieldRef, focusField } = useFieldFocus();
  const [form, setForm] = useState(() => createEntryForm(entry));
  const [isSharing, setIsSharing] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  async function saveEntry(): Promise<void> {
    const result = parseCompletionInput(form.weights, form.note);
    if (!result.ok) return focusField(result.invalidFieldId);
    const isSaved = await dispatch(editCompletion(completion, result.input));
    if (isSaved) setIsFinished(true);
  }

  return (
    <Screen
      header={
        <BackHeader
          title={getCompletionTitle(completion)}
          eyebrow={`${block.name} · Week ${completion.week}`}
          eyebrowColour={accent}
        >
          <IconButton label="Share card" icon="share" onPress={() => setIsSharing(true)} />
        </BackHeader>
      }
      footer={<Button label="Save" onPress={saveEntry} />}
    >
      <EntryFacts completion={completion} />
      <Card>
        <NoteField
          ref={getFieldRef(NOTE_FIELD_ID)}
          value={form.note}
          onChange={(note) => setForm({ ...form, note })}
        />
      </Card>
      <EntryWeights
        weights={form.weights}
        addableExerciseIds={listAddableExerciseIds(entry, form)}
        colour={accent}
        getFieldRef={getFieldRef}
        onChange={(weights) => setForm({ ...form, weights })}
      />
      <Button
        label="Delete entry"
        icon="trash-2"
        variant="quietDanger"
        onPress={() => onDeletingChange(true)}
      />

      <UnsavedChangesGuard hasUnsavedChanges={!isFinished && hasEntryChanges(entry, form)} />
      {isSharing && (
        <SessionShareSheet completion={completion} onClose={() => setIsSharing(false)} />
      )}
      {isDeleting && !isFinished && (
        <UndoCompletionDialog
          completion={completion}
          title="Delete this entry?"
          confirmLabel="Delete"
          onUndone={() => setIsFinished(true)}
          onCancel={() => onDeletingChange(false)}
        />
      )}
    </Screen>
  );
}
