import { useRef } from 'react';
import { signatureSizes } from '../constants/signature';
import { colors } from '../constants/theme';

const SHORTEST_STEP = 2;

const STYLE = { width: '100%', height: signatureSizes.pad, touchAction: 'none', cursor: 'crosshair' };

function pointOf({ currentTarget, clientX, clientY }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    return [clientX - left, clientY - top];
}

/** Sizing a canvas wipes it, so it always fits the screen's pixels, also after a rotation. */
function draw(canvas, strokes) {
    const ratio = window.devicePixelRatio;
    canvas.width = canvas.clientWidth * ratio;
    canvas.height = canvas.clientHeight * ratio;
    const pen = canvas.getContext('2d');
    Object.assign(pen, {
        lineWidth: signatureSizes.pen,
        lineCap: 'round',
        lineJoin: 'round',
        strokeStyle: colors.text,
    });
    pen.scale(ratio, ratio);
    for (const stroke of strokes) {
        pen.moveTo(...stroke[0]);
        for (const point of stroke) pen.lineTo(...point);
    }
    pen.stroke();
}

export function SignaturePad({ label, onChange }) {
    const drawing = useRef({ strokes: [], pointerId: null });

    function begin(event) {
        if (drawing.current.pointerId !== null || event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        drawing.current = { strokes: [...drawing.current.strokes, [pointOf(event)]], pointerId: event.pointerId };
        draw(event.currentTarget, drawing.current.strokes);
    }

    function extend(event) {
        const { strokes, pointerId } = drawing.current;
        if (event.pointerId !== pointerId) return;
        const [[x, y], [lastX, lastY]] = [pointOf(event), strokes.at(-1).at(-1)];
        if (Math.hypot(x - lastX, y - lastY) < SHORTEST_STEP) return;
        strokes.at(-1).push([x, y]);
        draw(event.currentTarget, strokes);
    }

    function end(event) {
        if (event.pointerId !== drawing.current.pointerId) return;
        drawing.current.pointerId = null;
        onChange(drawing.current.strokes);
    }

    return (
        <canvas
            role="img"
            aria-label={label}
            style={STYLE}
            onPointerDown={begin}
            onPointerMove={extend}
            onPointerUp={end}
            onPointerCancel={end}
        />
    );
}
