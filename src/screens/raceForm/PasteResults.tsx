import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import type { ParsedResults } from '@/rules/races/parseResults';
import type { RaceTimes } from '@/types/race';

import { PasteDialog } from './PasteDialog';
import { PasteReport } from './PasteReport';

interface Props {
  onRead: (times: RaceTimes) => void;
}

export function PasteResults({ onRead }: Props): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [results, setResults] = useState<ParsedResults | null>(null);

  function applyResults(parsedResults: ParsedResults): void {
    setIsDialogOpen(false);
    setResults(parsedResults);
    onRead(parsedResults.times);
  }

  return (
    <>
      <Button
        label="Paste results"
        icon="clipboard"
        variant="secondary"
        onPress={() => setIsDialogOpen(true)}
      />
      {results && <PasteReport results={results} />}
      {isDialogOpen && (
        <PasteDialog onParsed={applyResults} onCancel={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
