import { StyleSheet, View } from 'react-native';
import { RefusedWork } from '../../components/RefusedWork';
import { space } from '../../constants/theme';
import { useWorkspace } from '../../hooks/useWorkspace';
import { AddressReminder } from '../home/AddressReminder';

/** What staff are told on Home, which guests do not have: work that was refused, and an address to prove. */
export function GuestReminder() {
    const { isGuest, viewAs } = useWorkspace();
    if (!isGuest || viewAs) return null;
    return (
        <View style={styles.reminder}>
            <RefusedWork />
            <AddressReminder />
        </View>
    );
}

const styles = StyleSheet.create({
    reminder: { paddingTop: space.md, gap: space.md },
});
