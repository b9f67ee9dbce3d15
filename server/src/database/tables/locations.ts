export interface LocationTables {
  /** The search columns are left out: the database fills them in, and nothing else may write them. */
  locations: {
    userId: string;
    lat: number;
    lng: number;
    updatedAt: Date;
    stopLat: number | null;
    stopLng: number | null;
  };
}
