import { z } from 'zod';
import { FORM_LIMITS } from './forms.js';
import { name } from './schemas/fields.js';

const LARGEST_SIDE = 10_000;

const coordinate = z.int().min(0).max(LARGEST_SIDE);

/** A drawn signature is its strokes, each a list of `[x, y]`. So it is sharp at any size and holds only numbers. */
const strokesSchema = (whenMissing) =>
    z
        .array(z.array(z.tuple([coordinate, coordinate], whenMissing), whenMissing).min(1, whenMissing), whenMissing)
        .min(1, whenMissing)
        .refine(
            (strokes) => strokes.flat().length <= FORM_LIMITS.signaturePoints,
            'This signature has too many lines. Sign again.',
        );

/** For whoever cannot draw, such as someone who works by keyboard or with a screen reader. */
export const typedSignatureSchema = z.object({ typedName: name('Type your name') });

export const signatureSchema = (whenMissing) =>
    z.union([strokesSchema(whenMissing), typedSignatureSchema], whenMissing);

function boundsOf(strokes) {
    const points = strokes.flat();
    const extreme = (pick, axis) => points.reduce((most, point) => pick(most, point[axis]), points[0][axis]);
    return {
        left: extreme(Math.min, 0),
        top: extreme(Math.min, 1),
        right: extreme(Math.max, 0),
        bottom: extreme(Math.max, 1),
    };
}

/** Makes a signature of what a pad recorded: whole points, counted from the top left of what was drawn. */
export function signatureOf(strokes) {
    const drawn = strokes.filter((stroke) => stroke.length > 0);
    if (drawn.length === 0) return null;
    const { left, top } = boundsOf(drawn);
    return drawn.map((stroke) => stroke.map(([x, y]) => [Math.round(x - left), Math.round(y - top)]));
}

/** The size of a signature and its SVG path. A stroke starts with a line of no length, so that a dot shows. */
export function outlineOf(signature) {
    const { right, bottom } = boundsOf(signature);
    const path = signature.map((stroke) => `M${stroke[0].join(' ')}L${stroke.flat().join(' ')}`).join('');
    return { width: right, height: bottom, path };
}
