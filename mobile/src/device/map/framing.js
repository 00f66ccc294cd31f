import { METRES_PER_DEGREE } from '@tcb/domain/geography';

const SMALLEST_SPAN_M = 300;
const MARGIN = 1.5;

/** Keeps a longitude, or the gap between two, within ±180. */
export const wrapped = (degrees) => ((((degrees + 180) % 360) + 360) % 360) - 180;

export const metresPerDegreeEast = (lat) => METRES_PER_DEGREE * Math.max(0.01, Math.cos((lat * Math.PI) / 180));

const rangeOf = (values) => [Math.min(...values), Math.max(...values)];

/** The centre of these points and circles, and the `widthM` and `heightM` that show them all. */
export function frameAround(items) {
    const [origin] = items;
    const edgesOf = (centreOf, metresPerDegree) =>
        items.flatMap((item) => [-1, 1].map((side) => centreOf(item) + (side * (item.radiusM ?? 0)) / metresPerDegree));
    const [south, north] = rangeOf(edgesOf((item) => item.lat, METRES_PER_DEGREE));
    const lat = (south + north) / 2;
    const [west, east] = rangeOf(edgesOf((item) => wrapped(item.lng - origin.lng), metresPerDegreeEast(lat)));
    return {
        lat,
        lng: wrapped(origin.lng + (west + east) / 2),
        widthM: Math.max(SMALLEST_SPAN_M, (east - west) * metresPerDegreeEast(lat) * MARGIN),
        heightM: Math.max(SMALLEST_SPAN_M, (north - south) * METRES_PER_DEGREE * MARGIN),
    };
}
