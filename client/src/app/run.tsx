import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RunPlanner } from '@/components/runs/RunPlanner';

export default function RunRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <RunPlanner changingId={id} />;
}
