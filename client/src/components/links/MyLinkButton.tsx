import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { useAnswer } from '@/hooks/session/useAnswer';
import { LinkOffer } from './LinkOffer';

function MyLink(): ReactElement {
  const { t } = useTranslation();
  const link = useAnswer('shareMe', {}, { gcTime: 0 });
  return <LinkOffer link={link} text={t('links.mineText')} hint={t('links.mineHint')} revokes={{}} />;
}

export function MyLinkButton({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="soft" icon="qr-code" label={t('links.mine')} className={className} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('links.mine')} onClose={() => setOpen(false)}>
          <MyLink />
        </Sheet>
      )}
    </>
  );
}
