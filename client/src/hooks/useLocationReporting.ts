import { useEffect } from 'react';
import { startReporting } from '@/services/location';

export function useLocationReporting(): void {
  useEffect(() => startReporting(), []);
}
