import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BlockCallout } from '@/components/progress/BlockCallout';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { formatDate } from '@/rules/dateFormats';
import { TIER_NAMES } from '@/rules/labels';
import type { Completion } from '@/types/completion';

import { useSessionContext } from '../SessionContext';

interface Props {
  completion: Completion;
}

export function CompletedCard({ completion: { id, date, tier, note } }: Props): ReactNode {
  const { block } = useSessionContext();
  return (
    <BlockCallout
      block={block}
      title={`Completed ${formatDate(date, 'short')} · ${TIER_NAMES[tier]} tier`}
    >
      {note !== '' && <Text>{note}</Text>}
      <TextButton
        text="Edit note and weights"
        onPress={() => router.navigate(`/entry/${id}`)}
        className="-my-2.5 self-start"
      />
    </BlockCallout>
  );
}
