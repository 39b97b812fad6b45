import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAppSelector } from '@/hooks/store';
import { selectLogEntry } from '@/store/selectors/log';

import { LogEntryEditor } from './LogEntryEditor';
import { NotFoundScreen } from '../error/NotFoundScreen';

export function LogEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedEntry = useAppSelector((state) => selectLogEntry(state, id));
  // Keeps the editor on screen between the deletion of its entry and the end of the transition.
  const [entryToDelete, setEntryToDelete] = useState<typeof storedEntry>();
  const entry = storedEntry ?? entryToDelete;

  if (entry === undefined) return <NotFoundScreen />;
  return (
    <LogEntryEditor
      key={id}
      entry={entry}
      isDeleting={entryToDelete !== undefined}
      onDeletingChange={(isDeleting) => setEntryToDelete(isDeleting ? entry : undefined)}
    />
  );
}
