import { METRES_PER_DEGREE } from '@tcb/domain/geography';
import { frameAround, metresPerDegreeEast, wrapped } from './framing';

export const PIN_RADIUS = 14;

const SMALLEST_AREA_RADIUS = 6;
const WIDEST_SQUARE = 100;
const LONGEST_NAME = 24;
const LETTER = { width: 7, height: 16 };

/** The largest of 1, 2, 5, 10, 20… up to `limit`. */
function roundNumberUpTo(limit) {
    const power = 10 ** Math.floor(Math.log10(limit));
    return [5, 2, 1].map((step) => step * power).find((value) => value <= limit);
}

/** Pins that would cover each other become one, with a count. */
function gather(pins) {
    const groups = [];
    for (const pin of pins) {
        const near = groups.find(({ x, y }) => Math.hypot(x - pin.x, y - pin.y) < 1.5 * PIN_RADIUS);
        if (near) near.count += 1;
        else groups.push({ ...pin, count: 1 });
    }
    return groups;
}

/** A name under each area, kept within the plan, unless it would run into another. */
function labelsOf(areas, width) {
    const labels = [];
    for (const { id, name, x, y, radius } of areas) {
        const letters = [...name];
        const text = letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME - 1).join('')}…` : name;
        const reach = (Math.min(letters.length, LONGEST_NAME) * LETTER.width) / 2 + LETTER.width;
        const label = {
            id,
            text,
            reach,
            x: Math.min(Math.max(x, reach), width - reach),
            y: y + Math.max(radius, PIN_RADIUS) + LETTER.height,
        };
        const collides = (other) =>
            Math.abs(other.y - label.y) < LETTER.height && Math.abs(other.x - label.x) < other.reach + reach;
        if (!labels.some(collides)) labels.push(label);
    }
    return labels;
}

/** Where everything goes on a flat plan of this size, north up and to scale. */
export function layOutPlan({ width, height }, areas, pins) {
    const frame = frameAround([...areas, ...pins]);
    const metresPerPoint = Math.max(frame.widthM / width, frame.heightM / height);
    const pointsEast = metresPerDegreeEast(frame.lat) / metresPerPoint;
    const pointsNorth = METRES_PER_DEGREE / metresPerPoint;
    const placed = (item) => ({
        ...item,
        x: width / 2 + wrapped(item.lng - frame.lng) * pointsEast,
        y: height / 2 - (item.lat - frame.lat) * pointsNorth,
    });
    const circles = areas.map((area) => ({
        ...placed(area),
        radius: Math.max(SMALLEST_AREA_RADIUS, area.radiusM / metresPerPoint),
    }));
    const squareM = roundNumberUpTo(WIDEST_SQUARE * metresPerPoint);
    return {
        circles,
        labels: labelsOf(circles, width),
        pins: gather(pins.map(placed)),
        square: { metres: squareM, size: squareM / metresPerPoint },
        positionAt: (x, y) => ({
            lat: Math.max(-90, Math.min(90, frame.lat - (y - height / 2) / pointsNorth)),
            lng: wrapped(frame.lng + (x - width / 2) / pointsEast),
        }),
    };
}
