import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityCard } from '@/components/activity/ActivityCard';
import { SuggestionCard } from '@/components/runs/SuggestionCard';
import { useUnits } from '@/hooks/accounts/useUnits';
import type { Entry } from '@/hooks/map/useMapContents';

export function EntryCard({ entry, width }: { entry: Entry; width?: number }): ReactElement {
  const { t } = useTranslation();
  const { length } = useUnits();
  const note = entry.alongKm ? t('runs.along', { length: length(entry.alongKm) }) : undefined;
  if ('suggestion' in entry) return <SuggestionCard suggestion={entry.suggestion} note={note} />;
  return <ActivityCard activity={entry.activity} width={width} note={note} />;
}
