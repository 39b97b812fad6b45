import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from './keyboard/keyboardController';
import { NoticeBanner } from './NoticeBanner';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  /** Called for Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="absolute inset-0 bg-black/50" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-center p-4"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        >
          <View className="max-h-full w-full max-w-[380px] overflow-hidden rounded-3xl border border-border bg-page">
            <ScrollView contentContainerClassName="gap-4 p-5" keyboardShouldPersistTaps="handled">
              <Text variant="title" headingLevel={2}>
                {title}
              </Text>
              {children}
              <NoticeBanner />
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
