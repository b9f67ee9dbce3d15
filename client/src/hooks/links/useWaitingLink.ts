import type { Stage } from '../accounts/useAccountStage';

export function useWaitingLink(_stage: Stage): void {}
