import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { EmptyDrawing, type EmptyDrawingName } from './EmptyDrawing';
import type { IconName } from './Icon';
import { Words } from './Words';

interface Props {
  /** What the pin shows, in the drawings that have one: `road` and `map`. */
  icon?: IconName;
  drawing?: EmptyDrawingName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

export function Empty({ icon, drawing = 'road', title, hint, action }: Props): ReactElement {
  return (
    <View className="items-center gap-3 px-6 py-5">
      <EmptyDrawing name={drawing} icon={icon} />
      <Words kind="heading" className="px-6 text-center">
        {title}
      </Words>
      {hint && (
        <Words tone="muted" className="text-center">
          {hint}
        </Words>
      )}
      {action && <Button className="mt-1 min-w-60 max-w-full" {...action} />}
    </View>
  );
}
