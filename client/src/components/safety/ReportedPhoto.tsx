import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { useSession } from '@/context/session';

function dataUrlOf(photo: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(photo);
  });
}

/** The copy that a report keeps. It needs the moderator's token, which a browser's image cannot send. */
export function ReportedPhoto({ reportId, photoId }: { reportId: string; photoId: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['reportedPhoto', reportId, photoId],
    queryFn: async ({ signal }) =>
      dataUrlOf((await api.reportedPhoto({ params: { id: reportId, photoId }, signal })) as unknown as Blob),
    // The server drops its copy at the first verdict, and the card stays for the second.
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <View className="h-36 w-36 justify-center overflow-hidden rounded-xl bg-sunken">
      {uri && (
        <Image source={{ uri }} aria-label={t('safety.moderation.photo')} resizeMode="contain" className="flex-1" />
      )}
      {isError && <Button kind="plain" label={t('safety.moderation.loadPhoto')} onPress={refetch} />}
    </View>
  );
}
