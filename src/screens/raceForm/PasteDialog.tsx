import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import {
  getResultsLengthError,
  type ParsedResults,
  parseResults,
} from '@/rules/races/parseResults';

interface Props {
  onParsed: (results: ParsedResults) => void;
  onCancel: () => void;
}

export function PasteDialog({ onParsed, onCancel }: Props): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string): void {
    const lengthError = getResultsLengthError(nextText);
    setError(lengthError);
    if (lengthError === null) setText(nextText);
  }

  function fillForm(): void {
    const result = parseResults(text);
    if (result.ok) onParsed(result.value);
    else setError(result.message);
  }

  return (
    <Dialog title="Paste results" onClose={onCancel}>
      <TextField
        label="Results text"
        hint="Copy your splits from the official results page, or from your own notes."
        error={error}
        placeholder={'Run 1 4:28\nSki erg 4:31\nTotal 1:28:10'}
        multiline
        autoFocus
        autoCorrect={false}
        className="h-36"
        value={text}
        onChangeText={changeText}
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <Button label="Fill form" onPress={fillForm} />
      </ButtonRow>
    </Dialog>
  );
}
