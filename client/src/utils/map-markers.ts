import type { Activity, Cluster } from '@tds/contract';
import { areaBetween, wrapLongitude } from './map-area';

export type MapMarker = { key: string; lat: number; lng: number } & ({ activity: Activity } | { cluster: Cluster });

/** Pins closer than this, in points on the screen, would hide each other. */
const OVERLAP = 36;

function clusterMarker(cluster: Cluster): MapMarker {
  return { key: `${cluster.lat},${cluster.lng}`, lat: cluster.lat, lng: cluster.lng, cluster };
}

function pileMarker(pile: [Activity, ...Activity[]]): MapMarker {
  const [first] = pile;
  const { id, lat, lng } = first;
  if (pile.length === 1) return { key: id, lat, lng, activity: first };
  const lats = pile.map((activity) => activity.lat);
  const lngs = pile.map((activity) => lng + wrapLongitude(activity.lng - lng));
  const bbox = areaBetween(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
  return clusterMarker({ lat, lng, count: pile.length, bbox });
}

/** The server's clusters, and its activities with those that overlap at this scale gathered into more clusters. */
export function arrangeMarkers(activities: Activity[], clusters: Cluster[], degreesPerPoint: number): MapMarker[] {
  const reach = OVERLAP * degreesPerPoint;
  const piles: [Activity, ...Activity[]][] = [];
  // A fixed order keeps the piles the same from one answer to the next.
  for (const activity of [...activities].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const stretch = 1 / Math.cos((activity.lat * Math.PI) / 180);
    const pile = piles.find(
      ([first]) => Math.hypot(wrapLongitude(first.lng - activity.lng), (first.lat - activity.lat) * stretch) <= reach,
    );
    if (pile) pile.push(activity);
    else piles.push([activity]);
  }
  return [...piles.map(pileMarker), ...clusters.map(clusterMarker)];
}
