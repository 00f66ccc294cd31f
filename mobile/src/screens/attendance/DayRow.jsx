import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { space } from '../../constants/theme';
import { hoursAndPlace, standingOf } from '../../utils/attendanceWords';
import { StandingPill } from './StandingPill';

/** One person's day as a card in a list. `day` is missing for someone who did not check in. */
export function DayRow({ title, personName, day, note, onOpen }) {
    return (
        <Card onPress={day && (() => onOpen(day.id))} style={styles.card}>
            {personName !== undefined && <Avatar name={personName} />}
            <View style={styles.words}>
                <View style={styles.top}>
                    <AppText variant="item" numberOfLines={1} style={styles.words}>
                        {title}
                    </AppText>
                    <StandingPill standing={standingOf(day)} />
                </View>
                {day && <Caption numberOfLines={1}>{hoursAndPlace(day)}</Caption>}
                {Boolean(note) && <Caption numberOfLines={1}>{note}</Caption>}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
});
