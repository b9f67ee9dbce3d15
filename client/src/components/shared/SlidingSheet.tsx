import {
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, TextInput, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHONE_WIDTH, SHEET_SPRING } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { usePalette } from '@/hooks/usePalette';
import { FieldInput } from './Field';
import { RoundButton } from './RoundButton';
import { screenRests, useCover } from './tap-guard';
import { Words } from './Words';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** The sheet cannot be swiped away, and only ever asks to close through `onClose`. For one that holds typed text. */
  guarded?: boolean;
  children: ReactNode;
}

// A sheet moves clear of a phone's keyboard only for its own kind of input.
const INPUT = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

// The library's own ground and handle each tell a screen reader that they are a slider.
function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { ground, line } = usePalette();
  const look = {
    backgroundColor: ground,
    borderColor: line,
    borderTopWidth: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  };
  return <View pointerEvents="none" style={[style, look]} />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-outline" />
    </View>
  );
}

/** Sheets open over its children. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, guarded = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef<BottomSheetModal>(null);
  const owner = useRef<SheetProps['onClose']>(null);
  useEffect(() => {
    owner.current = onClose;
    // An unmounted sheet still slides away, and then reports that it was dismissed.
    return () => void (owner.current = null);
  });
  useEffect(() => {
    // The keyboard of the screen behind would cover the sheet.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    sheet.current?.present();
  }, []);
  const close = useCallback(() => owner.current?.(), []);
  useBackButton(close);
  useCover();
  // A new function would be mounted as a new backdrop. Snapping to 0 leaves the closing to the owner.
  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={() => screenRests() || close()}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      />
    ),
    [close],
  );
  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      onDismiss={close}
      // Over-drag needs padding under the content, and a browser scrolls into that when a field takes the focus.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={!guarded}
      style={{ marginHorizontal: Math.max(0, (width - PHONE_WIDTH) / 2) }}
      topInset={insets.top + 24}
      backdropComponent={backdrop}
      animationConfigs={SHEET_SPRING}
      keyboardBlurBehavior="restore"
      backgroundComponent={Ground}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-4 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-2">
            <Words kind="heading" className="flex-1">
              {title}
            </Words>
            <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <FieldInput value={INPUT}>{children}</FieldInput>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
