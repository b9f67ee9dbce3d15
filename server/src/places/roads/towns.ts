import { roundPlace, type Point } from '@tds/contract';
import { townAt, type Town } from '../gazetteer';
import { closestTowns, nameOfTown, townOf } from '../label';

/** From the middle of a tenth of a degree square to its corner, at the equator. */
const TO_THE_CORNER_KM = 8;

function largestIn(square: Point): Town | undefined {
  const inside = closestTowns(square, Infinity, TO_THE_CORNER_KM)
    .map(townAt)
    .filter((town) => roundPlace(town).lat === square.lat && roundPlace(town).lng === square.lng);
  return inside.sort((one, other) => other.population - one.population)[0];
}

/** The largest town that rounds to the same place, since a rounded city is often nearer to a suburb. Else the nearest. */
export function townOfSquare(point: Point): (Point & { label: string }) | undefined {
  const town = largestIn(roundPlace(point)) ?? townOf(point);
  return town && { label: nameOfTown(town), lat: town.lat, lng: town.lng };
}
