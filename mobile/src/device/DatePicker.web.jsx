import { useEffect, useRef } from 'react';
import { colors, radii, sizes, space } from '../constants/theme';
import { textStyles } from '../constants/typography';

/** A browser reports a half-typed date as empty. This stands for it, so that the form refuses it. */
const UNFINISHED = 'unfinished';

const INPUT_STYLE = {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: `0 ${space.md}px`,
    border: 0,
    borderRadius: radii.control,
    outlineColor: colors.primary,
    background: 'transparent',
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
};

export function DatePicker({ label, value, hasTime, isInvalid, onChange }) {
    const input = useRef(null);
    useEffect(() => {
        if (!value) input.current.value = '';
    }, [value]);

    function report({ target }) {
        const typed = target.validity.badInput ? UNFINISHED : target.value || null;
        if (typed !== value) onChange(typed);
    }
    return (
        <input
            ref={input}
            type={hasTime ? 'datetime-local' : 'date'}
            // Without it the year takes six digits.
            max={hasTime ? '9999-12-31T23:59' : '9999-12-31'}
            aria-label={label}
            aria-invalid={isInvalid}
            value={value === UNFINISHED ? '' : (value ?? '')}
            onChange={report}
            onBlur={report}
            style={{ ...INPUT_STYLE, color: value ? colors.text : colors.muted }}
        />
    );
}
