import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';

/** A `row` of `words` and then a pill. A pill too long to stand beside them goes under them, and is not cut short. */
export const besidePill = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
