import type { UseQueryResult } from '@tanstack/react-query';
import type { ServerInfo } from '@tds/contract';
import { useAnswer } from '../session/useAnswer';

export function useServerInfo(): UseQueryResult<ServerInfo> {
  return useAnswer('serverInfo', {});
}
