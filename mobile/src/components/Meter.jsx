import { View } from 'react-native';

/** Whatever draws a `percent` goes inside, so that a screen reader meets one progress bar. */
export function Meter({ percent, label, ...props }) {
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            {...props}
        />
    );
}
