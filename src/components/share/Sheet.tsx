import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DoubleTapGuard } from '../DoubleTapGuard';
import { Overlay } from '../Overlay';
import type { SheetProps } from './SheetProps';
import { StaticSheet } from './StaticSheet';
import { deferredModule } from '../deferred/deferredModule';
import { ErrorBoundary } from '../deferred/ErrorBoundary';
import { useLazyResource } from '../deferred/useLazyResource';

interface Props extends SheetProps {
  /** The accessible name. */
  label: string;
}

export function Sheet({ label, ...sheetProps }: Props): ReactNode {
  const deferred = useLazyResource(deferredModule);
  const fallback = <StaticSheet {...sheetProps} />;

  return (
    <Overlay label={label} onClose={sheetProps.onClose}>
      {/* Takes the first focus, which would otherwise scroll the sheet while it slides in. */}
      <View
        tabIndex={-1}
        className="w-full max-w-[480px] flex-1 self-center web:outline-none"
        onAccessibilityEscape={sheetProps.onClose}
      >
        {deferred.status === 'failed' && fallback}
        {deferred.status === 'ready' && (
          <ErrorBoundary fallback={fallback}>
            <deferred.value.SlidingSheet {...sheetProps} />
          </ErrorBoundary>
        )}
        <DoubleTapGuard />
      </View>
    </Overlay>
  );
}
