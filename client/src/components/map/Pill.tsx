import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';

const KINDS = {
  floating: { surface: 'border-line bg-surface', tone: 'ink' },
  chosen: { surface: 'border-common bg-chosen', tone: 'onChosen' },
  main: { surface: 'border-action bg-action', tone: 'onAccent' },
} as const;

interface Props {
  icon: IconName;
  text: string;
  /** For screen readers, where the text alone says too little. */
  label?: string;
  hint?: string;
  kind?: keyof typeof KINDS;
  className?: string;
  onPress(): void;
}

/** A control that floats on the map. Large text may not grow it much, or no map would be left. */
export function Pill({
  icon,
  text,
  label = text,
  hint,
  kind = 'floating',
  className = '',
  onPress,
}: Props): ReactElement {
  const { surface, tone } = KINDS[kind];
  return (
    <Tappable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      className={`min-h-12 shrink flex-row items-center gap-[6px] rounded-full border pl-[12px] pr-[14px] shadow-md shadow-shade active:opacity-70 ${surface} ${className}`}
    >
      <Icon name={icon} tone={kind === 'floating' ? 'brand' : tone} size={21} />
      <Words kind="strong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
        {text}
      </Words>
    </Tappable>
  );
}
