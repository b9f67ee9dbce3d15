import type { ReactElement } from 'react';
import { View } from 'react-native';
import { vibrate } from '@/services/haptics';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string; icon?: IconName; disabled?: boolean }[];
  value: T | null | undefined;
  /** Also called for the one that is chosen already. */
  onChange(value: T): void;
  /** `stacked` puts each icon over a small label, and `small` has the small labels alone. */
  layout?: 'inline' | 'stacked' | 'small';
}

/** One choice of a few, in a row that wraps under large text. */
export function Segments<T>({ label, options, value, onChange, layout = 'inline' }: Props<T>): ReactElement {
  function choose(choice: T): void {
    vibrate('choice');
    onChange(choice);
  }
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-xl bg-track">
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onChosen' : 'ink';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => choose(option.value)}
            className={`min-w-12 max-w-full grow items-center justify-center rounded-xl border-2 px-1.5 py-1 active:opacity-70 ${layout === 'stacked' ? 'min-h-[60px] gap-0.5' : 'min-h-12 flex-row gap-1'} ${chosen ? 'border-common bg-chosen' : 'border-transparent'} ${option.disabled ? 'opacity-50' : ''}`}
          >
            {option.icon && layout !== 'small' && <Icon name={option.icon} tone={tone} size={19} />}
            <Words
              kind={layout !== 'inline' ? 'label' : chosen ? 'strong' : 'body'}
              tone={tone}
              className="shrink text-center"
            >
              {option.label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}
