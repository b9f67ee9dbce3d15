import { roundPlace, type Point } from '@tds/contract';
import { townAt, type Town } from '../gazetteer';
import { closestTown, nameOfTown, townOf } from '../label';

/** From the middle of a tenth of a degree square to its corner, at the equator. */
const TO_THE_CORNER_KM = 8;

function largestIn(square: Point, soFar?: Town): Town | undefined {
  const larger = closestTown(square, TO_THE_CORNER_KM, (at) => {
    const town = townAt(at);
    const { lat, lng } = roundPlace(town);
    return lat === square.lat && lng === square.lng && town.population > (soFar?.population ?? -1);
  });
  return larger ? largestIn(square, larger) : soFar;
}

/** The largest town that rounds to the same place, since a rounded city is often nearer to a suburb. Else the nearest. */
export function townOfSquare(point: Point): (Point & { label: string }) | undefined {
  const town = largestIn(roundPlace(point)) ?? townOf(point);
  return town && { label: nameOfTown(town), lat: town.lat, lng: town.lng };
}
