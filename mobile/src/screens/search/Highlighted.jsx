import { StyleSheet, Text } from 'react-native';
import { markMatches } from '@tcb/domain/searchHits';
import { AppText } from '../../components/AppText';
import { colors, tones } from '../../constants/theme';
import { weights } from '../../constants/typography';

export function Highlighted({ text, query, ...props }) {
    return (
        <AppText {...props}>
            {markMatches(text, query).map((piece, index) =>
                piece.isMatch ? (
                    <Text key={index} testID="match" style={styles.match}>
                        {piece.text}
                    </Text>
                ) : (
                    piece.text
                ),
            )}
        </AppText>
    );
}

const styles = StyleSheet.create({
    match: { ...weights.semibold, color: colors.text, backgroundColor: tones.amber.ground },
});
