import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiError } from '@/services/api';
import { Banner } from './Banner';

interface Props<T> {
  query: { data: T | undefined; error: ApiError | null; refetch(): unknown };
  /** Shown in place of the content once the server answers 404. */
  missing?: ReactNode;
  children(data: T): ReactNode;
}

/** A skeleton, then the content. A failure adds a retry banner over the last answer, unless that is no longer allowed. */
export function Remote<T>({ query: { data, error, refetch }, missing, children }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const gone = error?.status === 404;
  if (gone && missing) return <>{missing}</>;
  return (
    <>
      {error && (
        <View className="p-4">
          <Banner message={error.message} action={{ label: t('common.retry'), onPress: refetch }} />
        </View>
      )}
      {data !== undefined && !gone && children(data)}
      {data === undefined && !error && (
        <View role="progressbar" aria-label={t('common.loading')} className="gap-3 p-4">
          {[0, 1, 2].map((row) => (
            <View key={row} className="h-24 rounded-2xl bg-sunken" />
          ))}
        </View>
      )}
    </>
  );
}
