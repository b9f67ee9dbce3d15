import { CallMedia, type NameCard } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { RoundButton } from '@/components/shared/RoundButton';
import { useSession } from '@/context/session';
import { MEDIA_ICONS } from './CallKeys';

export function CallButtons({ person, inHeader }: { person: NameCard; inHeader?: boolean }): ReactElement[] {
  const { t } = useTranslation();
  const { calls } = useSession();
  return CallMedia.options.map((media) => {
    const shared = { icon: MEDIA_ICONS[media], label: t(`calls.${media}`), onPress: () => calls.dial(person, media) };
    return inHeader ? (
      <RoundButton key={media} kind="header" {...shared} />
    ) : (
      <Button key={media} kind="soft" className="max-w-full grow" {...shared} />
    );
  });
}
