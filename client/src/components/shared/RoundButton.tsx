import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const KINDS = {
  header: { surface: 'bg-headerButton', tone: 'onHeader' },
  bare: { surface: '', tone: 'onHeader' },
  floating: { surface: 'border border-line bg-surface shadow-md shadow-shade', tone: 'ink' },
  soft: { surface: 'bg-sunken', tone: 'ink' },
  chosen: { surface: 'border border-common bg-chosen shadow-md shadow-shade', tone: 'onChosen' },
  veiled: { surface: 'bg-veil', tone: 'ink' },
  plain: { surface: '', tone: 'brand' },
  main: { surface: 'bg-action', tone: 'onAccent' },
} as const;

interface Props extends Pick<TappableProps, 'action' | 'repeatable'> {
  icon: IconName;
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  count?: number;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  kind = 'soft',
  count = 0,
  disabled,
  ...guard
}: Props): ReactElement {
  const { t } = useTranslation();
  const { surface, tone } = KINDS[kind];
  return (
    <Tappable
      action={label}
      {...guard}
      role="button"
      aria-label={count ? t('common.unread', { label, count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${surface} ${disabled ? 'opacity-50' : ''}`}
    >
      <Icon name={icon} tone={tone} />
      <Badge count={count} className="absolute -right-1 -top-1" />
    </Tappable>
  );
}
