import { useRef, type ReactElement } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

/** Room under the field for its error. */
const MARGIN = 40;

/** Keeps the field that is being typed in within sight when the keyboard takes its place. */
export function FormScroll({ children, ...props }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser does this by itself.
    if (Platform.OS === 'web' || !content.current) return;
    // The measurement fails, and nothing moves, for a field that is not in this form.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + MARGIN - layout.height);
      if (y > offset.current) scroll.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      {...props}
    >
      <View ref={content} collapsable={false} className="grow">
        {children}
      </View>
    </ScrollView>
  );
}
