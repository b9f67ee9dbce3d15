import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardRoom } from '@/components/shared/KeyboardRoom';
import { Rise } from '@/components/shared/Rise';
import { PHONE_WIDTH } from '@/constants/theme';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useShortScreen } from '@/hooks/useShortScreen';

export interface DockProps {
  /** Fills its parent, which lies beside the map. */
  panel?: boolean;
  /** Tells how much of the map the form covers, while it leaves the pin in sight. */
  onHeight?(height: number): void;
}

interface Props extends DockProps {
  name: string;
  /** It covers the map. */
  tall: boolean;
  children: ReactNode;
}

const PIN_ROOM = 108;
const SLIVER = 8;
const ROOM = { ...StyleSheet.absoluteFillObject, zIndex: 10, justifyContent: 'flex-end' } as const;
const SHEET = { flexShrink: 1, width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center' } as const;

/** As high as its content needs. Unlike a sheet, it leaves the map behind it in use. */
export function Dock({ name, tall, panel, onHeight, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const typing = useKeyboardOpen();
  const covers = tall || typing;
  const paddingBottom = Math.max(typing ? 0 : bottom, useShortScreen() ? 10 : 16);
  return (
    <KeyboardRoom pointerEvents="box-none" style={ROOM} testID="composer-room">
      <Rise
        style={
          panel ? { flex: 1 } : { ...SHEET, flexGrow: Number(tall), marginTop: top + (covers ? SLIVER : PIN_ROOM) }
        }
      >
        <View
          role="dialog"
          aria-label={name}
          onLayout={({ nativeEvent }) => covers || onHeight?.(nativeEvent.layout.height)}
          style={{ paddingBottom, paddingTop: panel ? top : 0 }}
          className={`shrink grow bg-surface shadow-lg shadow-shade ${panel ? '' : 'rounded-t-3xl'}`}
        >
          {children}
        </View>
      </Rise>
    </KeyboardRoom>
  );
}
