export type StopTables = object;
