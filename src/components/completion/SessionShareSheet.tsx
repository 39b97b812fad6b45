import type { ComponentProps, ReactNode } from 'react';

import { useAppSelector } from '@/hooks/store';
import { formatDate } from '@/rules/dateFormats';
import { describeCompletion, getCompletionTitle } from '@/rules/log/entryText';
import { selectProgressAtCompletion } from '@/store/selectors/achievements';
import type { Completion } from '@/types/completion';
import { SESSIONS_PER_CYCLE } from '@/types/plan';

import { COMPLETION_CARD_SIZE, CompletionCard } from './CompletionCard';
import { ShareSheet } from '../share/ShareSheet';

interface Props extends Pick<ComponentProps<typeof ShareSheet>, 'onClose' | 'onDone' | 'children'> {
  completion: Completion;
}

export function SessionShareSheet({ completion, ...sheetProps }: Props): ReactNode {
  const progress = useAppSelector((state) => selectProgressAtCompletion(state, completion));
  const cardLabel = [
    `Share card: ${getCompletionTitle(completion)}`,
    describeCompletion(completion),
    formatDate(completion.date, 'medium'),
    `${progress.size} of ${SESSIONS_PER_CYCLE} sessions`,
  ].join('. ');

  return (
    <ShareSheet
      title="Session complete"
      cardLabel={cardLabel}
      fileName={`sledline-week-${completion.week}-session-${completion.dayIndex}`}
      size={COMPLETION_CARD_SIZE}
      renderCard={(scale) => (
        <CompletionCard completion={completion} progress={progress} scale={scale} />
      )}
      {...sheetProps}
    />
  );
}
