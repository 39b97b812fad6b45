import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardLayout } from './keyboard/KeyboardLayout';
import { NoticeBanner } from './NoticeBanner';

const CONTENT_STYLE = { flexGrow: 1, gap: 14, paddingHorizontal: 16 };
const CONTENT_BOTTOM_PADDING = 24;
const FOOTER_BOTTOM_PADDING = 12;
const NOTICE_MARGIN = 12;

interface Props {
  /** Stays in view above the content. */
  header?: ReactNode;
  /** The main action. It stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = footer ? 0 : insets.bottom;
  const paddingBottom = CONTENT_BOTTOM_PADDING + bottomInset;

  const bottomBar = (
    <>
      <NoticeBanner style={{ margin: NOTICE_MARGIN, marginBottom: NOTICE_MARGIN + bottomInset }} />
      {footer !== undefined && (
        <View
          className="gap-2 border-t border-border bg-card px-4 pt-3"
          style={{ paddingBottom: insets.bottom + FOOTER_BOTTOM_PADDING }}
        >
          {footer}
        </View>
      )}
    </>
  );

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      {header !== undefined && <View className="gap-3 px-4 pb-3 pt-4">{header}</View>}
      {isScrollable ? (
        <KeyboardLayout contentStyle={{ ...CONTENT_STYLE, paddingBottom }} footer={bottomBar}>
          {children}
        </KeyboardLayout>
      ) : (
        <>
          <View className="flex-1">{children}</View>
          {bottomBar}
        </>
      )}
    </View>
  );
}
