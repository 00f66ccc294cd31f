import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { useMemberName } from '../hooks/useMembers';
import { Avatar } from './Avatar';

const MOST_SHOWN = 4;

const Face = ({ id }) => <Avatar name={useMemberName(id)} size={34} style={styles.face} />;

export function AvatarStack({ memberIds }) {
    return (
        <View style={styles.stack}>
            {memberIds.slice(0, MOST_SHOWN).map((id) => (
                <Face key={id} id={id} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { flexDirection: 'row', paddingRight: space.xs },
    face: { marginRight: -space.xs, borderWidth: 2, borderColor: colors.card },
});
