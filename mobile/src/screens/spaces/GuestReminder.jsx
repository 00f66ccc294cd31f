import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useWorkspace } from '../../hooks/useWorkspace';
import { AddressReminder } from '../home/AddressReminder';

/** Mail goes only to a proved address, and guests have no Home to be asked on. */
export function GuestReminder() {
    const { isGuest, viewAs } = useWorkspace();
    if (!isGuest || viewAs) return null;
    return (
        <View style={styles.reminder}>
            <AddressReminder />
        </View>
    );
}

const styles = StyleSheet.create({
    reminder: { paddingTop: space.md },
});
