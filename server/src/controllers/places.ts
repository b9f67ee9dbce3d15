import { AT_STOP_KM, routes } from '@tds/contract';
import { currentAtlas } from '../model/places/places';
import { searchPlaces, timeZoneAt, townNear } from '../places';
import { roadAt } from '../places/roads';
import { labelIn, nearestStop, stopsIn } from '../places/stops/atlas';
import { serveBasemap } from './places-basemap';
import type { Controller } from './wiring';

export const placesController: Controller = ({ app, route, job, settings }) => {
  route(routes.geocode, async ({ world, query }) => searchPlaces(await currentAtlas(world), query.q, query.near));
  route(routes.reverse, async ({ world, query }) => {
    const atlas = await currentAtlas(world);
    return {
      label: labelIn(atlas, query),
      timeZone: timeZoneAt(query),
      stop: nearestStop(atlas, query, AT_STOP_KM),
      road: roadAt(query),
      town: townNear(query),
    };
  });
  route(routes.stops, async ({ world, query }) => {
    const atlas = await currentAtlas(world);
    return { stops: stopsIn(atlas, query.bbox), credits: atlas.credits };
  });
  route(routes.mapSources, async ({ world }) => ({
    basemap: settings.BASEMAP_FILE !== undefined,
    credits: (await currentAtlas(world)).credits,
  }));
  if (settings.BASEMAP_FILE) serveBasemap(app, settings.BASEMAP_FILE);
  // A transaction never reads the stops again itself.
  job(currentAtlas);
};
