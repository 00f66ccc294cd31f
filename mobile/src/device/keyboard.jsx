import { KeyboardAvoidingView as LibraryView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

/** For a screen with a composer at its foot. The room that it keeps for the home bar goes under the keyboard. */
export const KeyboardAvoidingView = (props) => (
    <LibraryView behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} {...props} />
);
