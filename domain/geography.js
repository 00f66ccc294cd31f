import { readNumber } from './numbers.js';

const EARTH_RADIUS_M = 6_371_009;

const radians = (degrees) => (degrees * Math.PI) / 180;

export const METRES_PER_DEGREE = radians(EARTH_RADIUS_M);

/** The great-circle distance between two `{ lat, lng }`. */
export function distanceM(from, to) {
    const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
    const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
    const chord = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

const AXES = {
    lat: { name: 'latitude', sides: 'NS', limit: 90, example: '37.5665' },
    lng: { name: 'longitude', sides: 'EW', limit: 180, example: '126.978' },
};

const SEXAGESIMAL = /^([^°º]+)[°º](?:([^'′’]+)['′’](?:([^"″”']+)(?:["″”]|''))?)?$/;

/** Reads `-33.8688`, `33.8688° S` or `33°52'7.7"S` for the axis 'lat' or 'lng'. Gives `{ value }` or `{ error }`. */
export function readCoordinate(typed, axis) {
    const { name, sides, limit, example } = AXES[axis];
    const unreadable = { error: `Enter a ${name} like ${example}` };
    if (splitCoordinates(typed)) return { error: `Enter only the ${name} here` };
    // No coordinate has thousands, so 126,978 is a decimal comma too.
    if (/\d[,，]\d/.test(typed)) return { error: `Use a point for decimals, not a comma, as in ${example}` };

    const plain = typed.trim().toUpperCase();
    const side = plain.match(/^[NSEW]|[NSEW]$/)?.[0] ?? '';
    const angle = plain.replace(side, '').trim();
    const parts = angle.match(SEXAGESIMAL)?.slice(1) ?? [angle];
    const [degrees, minutes = 0, seconds = 0] = parts.filter(Boolean).map((part) => readNumber(part).value ?? NaN);
    const isNegative = /^[-−－–]/.test(angle);
    if (!Number.isFinite(degrees) || ![minutes, seconds].every((part) => part >= 0 && part < 60)) return unreadable;
    if (!sides.includes(side)) return { error: `A ${name} is ${sides[0]} or ${sides[1]}, not ${side}` };
    if (isNegative && side) return { error: `Use a minus sign or ${side}, not both` };

    const size = Math.abs(degrees) + minutes / 60 + seconds / 3600;
    if (size > limit) return { error: `A ${name} is from -${limit} to ${limit}` };
    return { value: (isNegative || side === sides[1] ? -size : size) || 0 };
}

const PAIRS = [
    /^([^,]*[.°º][^,]*)[,，;]\s*([^,]*[.°º][^,]*)$/,
    /^(.+\d.*N|.+\d.*S)\s+(.+[EW])$/i,
    /^(\S+\.\d+)\s+(\S+\.\d+)$/,
];

/** Map apps copy both coordinates as one text. Gives its `{ lat, lng }` texts, or null for anything else. */
export function splitCoordinates(typed) {
    const plain = typed.trim().replace(/^\((.*)\)$/, '$1');
    const pair = plain.length <= 100 && PAIRS.map((pattern) => plain.match(pattern)).find(Boolean);
    return pair ? { lat: pair[1].trim(), lng: pair[2].trim() } : null;
}

/** Reads `150`, `150 m` or `0.5 km` as whole metres. Gives `{ value }` or `{ error }`. */
export function readMetres(typed) {
    const unit = typed.match(/(km|m|metres?|meters?)\s*$/i);
    const { value, error } = readNumber(typed.slice(0, unit?.index));
    return error ? { error } : { value: Math.round(value * (unit?.[1].toLowerCase() === 'km' ? 1000 : 1)) };
}
