import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { useFootRoom } from '../hooks/useFootRoom';
import { Caption } from './AppText';

/** Stands in a composer's place, and says why nothing can be written. */
export const ReadOnlyNote = ({ text }) => (
    <Caption isCentered style={[styles.note, { paddingBottom: useFootRoom() }]}>
        {text}
    </Caption>
);

const styles = StyleSheet.create({
    note: { padding: space.lg },
});
