import { Keyboard, TextInput } from 'react-native';
import { sizes } from '../constants/theme';

/** A sheet rises above the keyboard only for its own fields, so one that is up already would cover it. */
export const putKeyboardAway = () => Keyboard.dismiss();

/** The keyboard shortens a tall sheet to `height`, and iOS leaves the field being typed in below the fold. */
export function revealFocusedField(scroller, content, height) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
        content,
        (x, top, width, fieldHeight) => {
            const y = Math.min(top, top + fieldHeight + sizes.touch - height);
            if (y > 0) scroller.scrollTo({ y, animated: false });
        },
        // It is another sheet's field.
        () => {},
    );
}
