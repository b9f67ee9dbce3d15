export interface LocationTables {
  locations: { userId: string; lat: number; lng: number; updatedAt: Date };
}
