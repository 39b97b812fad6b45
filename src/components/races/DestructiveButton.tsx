import type { UnknownAction } from '@reduxjs/toolkit';
import { type ReactNode, useState } from 'react';

import { useAppDispatch } from '@/hooks/store';
import { commitAction } from '@/store/thunks/commitAction';

import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';

interface Props {
  /** With `noun`, makes the label "Delete race" and the question "Delete this race?". */
  verb: string;
  noun: string;
  consequence: string;
  /** Committed on confirmation. It must remove what the parent shows, which closes the dialog. */
  action: UnknownAction;
}

export function DestructiveButton({ verb, noun, consequence, action }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={`${verb} ${noun}`}
        icon="trash-2"
        variant="quietDanger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`${verb} this ${noun}?`}
          message={consequence}
          confirmLabel={verb}
          isDestructive
          onConfirm={() => dispatch(commitAction(action))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
