import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMessage } from './InlineMessage';
import { Text } from './Text';

export interface FormFieldProps {
  label: string;
  /** Short text at the right of the label, such as a character count. */
  detail?: string;
  hint?: string;
  error?: string | null;
}

/** The visible label, hint and error of the control in `children`. */
export function FormField({
  label,
  detail,
  hint,
  error = null,
  children,
}: FormFieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="bodyStrong">{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone={error === null ? 'quiet' : 'danger'}>
            {detail}
          </Text>
        )}
      </View>
      {children}
      <InlineMessage message={error} />
      {hint !== undefined && error === null && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
