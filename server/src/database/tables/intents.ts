export interface IntentTables {
  intents: { sessionId: string; subject: string; number: number; applied: boolean };
}
