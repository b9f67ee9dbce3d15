import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { useStoredLink } from '@/hooks/links/useWaitingLink';
import { useAnswer } from '@/hooks/session/useAnswer';
import { keyIn } from '@/services/links/waiting';

/** Tells a visitor that the link which brought them here is not lost. */
export function WaitingLink(): ReactElement | null {
  const { t } = useTranslation();
  const { waiting } = useStoredLink();
  const key = keyIn(waiting?.path ?? '') ?? '';
  const { data, error } = useAnswer('previewLink', { body: { key } }, { enabled: key !== '', staleTime: Infinity });
  if (!waiting || error?.status === 404) return null;
  const message = data?.kind === 'activity' ? t('links.waitsNamed', { title: data.title }) : t('links.waits');
  return <Banner kind="note" message={message} />;
}
