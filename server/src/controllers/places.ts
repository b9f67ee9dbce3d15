import { AT_STOP_KM, routes } from '@tds/contract';
import { currentAtlas, stopNear } from '../model/places/places';
import { labelFor, searchPlaces, timeZoneAt, townNear } from '../places';
import { stopsIn } from '../places/stops/atlas';
import type { Controller } from './wiring';

export const placesController: Controller = ({ route, job, settings }) => {
  route(routes.geocode, async ({ query }) => ({ places: searchPlaces(query.q, query.near) }));
  route(routes.reverse, async ({ world, query }) => {
    const stop = await stopNear(world, query, AT_STOP_KM);
    const label = stop?.label ?? labelFor(query);
    return { label, timeZone: timeZoneAt(query), stop, road: null, town: townNear(query) };
  });
  route(routes.stops, async ({ world, query }) => {
    const atlas = await currentAtlas(world);
    return { stops: stopsIn(atlas, query.bbox), credits: atlas.credits };
  });
  route(routes.mapSources, async ({ world }) => ({
    basemap: settings.BASEMAP_FILE !== undefined,
    credits: (await currentAtlas(world)).credits,
  }));
  job(currentAtlas);
};
