import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerInfo } from '@tds/contract';
import { api } from '@/services/api';

export function useServerInfo(): UseQueryResult<ServerInfo> {
  return useQuery({ queryKey: ['info'], queryFn: () => api.serverInfo() });
}
