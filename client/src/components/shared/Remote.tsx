import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Loading } from '@/hooks/replica/useHeld';
import { useNow } from '@/hooks/useNow';
import { agoText } from '@/utils/message-time';
import { Banner } from './Banner';
import { Empty } from './Empty';
import { Rise } from './Rise';
import { Skeleton } from './Skeleton';
import { SlowWarning } from './SlowWarning';

/** A list fills the page, and a few cards inside a scrolling page keep their own height and its gap. */
const FILL = { flexGrow: 1, flexShrink: 1, gap: 16 };

interface Props<T> {
  query: Loading<T>;
  /** Shown in place of the content once the server answers 404. */
  missing?: ReactNode;
  children(data: T): ReactNode;
}

function Age({ asOf }: { asOf: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-4 pt-3">
      <Banner kind="warning" message={t('common.asOf', { ago: agoText(asOf, useNow()) })} />
    </View>
  );
}

/** A skeleton, then the content. A failure adds a retry banner over the last answer, unless that is no longer allowed. */
export function Remote<T>({ query: { data, error, refetch, asOf }, missing, children }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const gone = error?.status === 404;
  if (gone && missing) return <>{missing}</>;
  return (
    <>
      {error && (
        <View className="px-4 py-3">
          <Banner message={error.message} action={{ label: t('common.retry'), onPress: refetch }} />
        </View>
      )}
      {asOf !== undefined && !error && <Age asOf={asOf} />}
      {data !== undefined && !gone && <Rise style={FILL}>{children(data)}</Rise>}
      {data === undefined && error?.code === 'offline' && (
        <Empty drawing="signal" title={t('common.noSignal')} hint={t('common.noSignalHint')} />
      )}
      {data === undefined && !error && (
        <>
          <SlowWarning className="px-4 pt-3" onRetry={refetch} />
          <Skeleton />
        </>
      )}
    </>
  );
}
