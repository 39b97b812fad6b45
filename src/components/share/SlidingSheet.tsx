import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';

import { usePalette } from '@/hooks/useColours';

import { SheetBackdrop } from './SheetBackdrop';
import { SheetHandle } from './SheetHandle';
import type { SheetProps } from './SheetProps';
import { useSheetTopInset } from './useSheetTopInset';

const ANIMATION_CONFIG = { duration: 240, easing: Easing.out(Easing.cubic) };
const CORNER_RADIUS = 24;

export function SlidingSheet({ footer, onClose, children }: SheetProps): ReactNode {
  const palette = usePalette();
  const topInset = useSheetTopInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <GestureHandlerRootView>
      <BottomSheet
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        topInset={topInset}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={SheetBackdrop}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={{
          backgroundColor: palette.page,
          borderTopLeftRadius: CORNER_RADIUS,
          borderTopRightRadius: CORNER_RADIUS,
        }}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={onClose}
      >
        <View className="flex-1">
          {/* The sheet takes the height of this content, so the padding makes room for the footer. */}
          <BottomSheetScrollView tabIndex={0}>
            <View style={{ paddingBottom: footerHeight }}>{children}</View>
          </BottomSheetScrollView>
          <View
            className="absolute inset-x-0 bottom-0 bg-page"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
