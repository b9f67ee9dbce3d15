import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { RowIndex } from './Tappable';

type Props = ComponentProps<typeof View> & { index?: number };

/**
 * A FlashList's `CellRendererComponent`. A row's size can be reported after the list has shrunk, and FlashList 2.0.2
 * throws on the old index. Here a late report goes to the row's current index, or nowhere.
 */
export function ListCell({ onLayout, index, ...props }: Props): ReactElement {
  const report = useRef<Props['onLayout']>(undefined);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return (
    <RowIndex value={index}>
      <View {...props} onLayout={(event) => report.current?.(event)} />
    </RowIndex>
  );
}
