import type { SharedLink } from '@tds/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useIntent } from '@/hooks/intents/useIntent';
import type { Loading } from '@/hooks/replica/useHeld';
import { usePalette } from '@/hooks/usePalette';
import { useShortScreen } from '@/hooks/useShortScreen';
import { SHARES_BY, shareText } from '@/services/links/sharing';

interface Props {
  link: Loading<SharedLink>;
  /** The line that goes out above the link. */
  text: string;
  hint: string;
  /** Given if this driver may revoke it: the activity's id, or no id for their own link. */
  revokes?: { id?: string };
  /** Further ways to bring people. */
  children?: ReactNode;
}

/** A link as a code to hold up, and as a message to send. */
export function LinkOffer({ link, text, hint, revokes, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const palette = usePalette();
  const size = useShortScreen() ? 168 : 208;
  const revoking = useIntent('revokeLink', { about: ({ id }) => revokes !== undefined && id === revokes.id });
  const url = revoking.busy ? undefined : link.data?.url;

  async function send(): Promise<void> {
    const sent = await shareText(`${text}\n${url}`).catch(() => false);
    if (!sent) feedback.toast(t('links.notShared'));
    else if (SHARES_BY === 'copy') feedback.toast(t('links.copied'));
  }

  async function revoke(): Promise<void> {
    const question = {
      title: t('links.revokeQuestion'),
      message: t('links.revokeWhy'),
      confirmLabel: t('links.revokeYes'),
      cancelLabel: t('activity.keep'),
      destructive: true,
    };
    if (revokes && (await feedback.confirm(question))) revoking.ask(revokes);
  }

  return (
    <View className="gap-3">
      <View
        style={{ width: size, height: size }}
        className="items-center justify-center self-center overflow-hidden rounded-2xl border border-line bg-sunken"
      >
        {url ? (
          <View accessible role="img" aria-label={t('links.code')}>
            <QRCode value={url} size={size} quietZone={24} color={palette.onAccent} backgroundColor={palette.paper} />
          </View>
        ) : link.error ? (
          <Icon name="cloud-offline-outline" tone="muted" size={40} />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.brand} />
        )}
      </View>
      {link.error ? (
        <Banner message={link.error.message} action={{ label: t('common.retry'), onPress: link.refetch }} />
      ) : (
        <Words kind="caption" tone="muted" className="px-4 text-center">
          {hint}
        </Words>
      )}
      <View className="gap-2">
        <Button
          large
          icon={SHARES_BY === 'copy' ? 'copy-outline' : 'share-social'}
          label={t(`links.send.${SHARES_BY}`)}
          disabled={!url}
          onPress={send}
        />
        {children}
        {revokes && <Button kind="plain" label={t('links.revoke')} busy={revoking.busy} onPress={revoke} />}
      </View>
    </View>
  );
}
