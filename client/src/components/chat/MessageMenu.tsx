import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import type { Line } from '@/services/chat/lines';
import { piecesOf } from '@/utils/chat-links';

/** What a long-press offers. It repeats the links, which a screen reader or a gloved thumb misses inside a bubble. */
export function MessageMenu({ line: { kind, message }, onClose }: { line: Line; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const [reporting, setReporting] = useState(false);
  const theirs = kind === 'theirs' ? message : undefined;
  if (theirs && reporting) {
    const author = { id: theirs.senderId, displayName: theirs.senderName };
    return <ReportSheet targetType="message" targetId={theirs.id} author={author} onClose={onClose} />;
  }

  async function copy(): Promise<void> {
    feedback.toast(t((await setStringAsync(message.body)) ? 'social.chat.copied' : 'social.chat.notCopied'));
    onClose();
  }

  return (
    <Sheet title={theirs?.senderName ?? t('social.chat.yours')} onClose={onClose}>
      <Card tight>
        <Words numberOfLines={4}>{message.body}</Words>
      </Card>
      <View className="gap-2">
        <Button kind="soft" icon="copy-outline" label={t('social.chat.copy')} onPress={copy} />
        {theirs && (
          <Button
            kind="danger"
            icon="flag-outline"
            label={t('safety.report.action')}
            onPress={() => setReporting(true)}
          />
        )}
        {piecesOf(message.body).map(
          ({ text, href }, at) =>
            href && (
              <Button
                key={at}
                kind="plain"
                icon={href.startsWith('tel:') ? 'call-outline' : 'open-outline'}
                label={text}
                onPress={() => void Linking.openURL(href).catch(feedback.toastError)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
