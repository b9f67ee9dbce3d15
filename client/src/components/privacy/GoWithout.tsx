import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { useSession } from '@/context/session';
import { useSafeguardChange } from '@/hooks/location/useSafeguards';

/** Ends the pause of a device that lacks the account's private places. With `some`, the driver has set some again. */
export function GoWithout({ some = false }: { some?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { safeguards, feedback } = useSession();
  const { mutate } = useSafeguardChange<void, void>(safeguards.goWithout);

  async function ask(): Promise<void> {
    const question = {
      title: t('privacy.places.goWithoutQuestion'),
      message: t('privacy.places.goWithoutWhy'),
      confirmLabel: t('privacy.places.goWithoutYes'),
      destructive: true,
    };
    if (await feedback.confirm(question)) mutate();
  }

  return (
    <Button kind="plain" label={t(some ? 'privacy.places.thatIsAll' : 'privacy.places.goWithout')} onPress={ask} />
  );
}
