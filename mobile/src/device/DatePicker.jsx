import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, sizes, space } from '../constants/theme';
import { textStyles } from '../constants/typography';

/** The system's picker. `value` is a wall-clock `YYYY-MM-DD`, with `THH:mm` if it `hasTime`, or null. */
export function DatePicker({ label, placeholder, value, suggestion, hasTime, onChange }) {
    const shown = moment(value ?? suggestion);
    const text = value ? shown.format(hasTime ? 'ddd D MMM YYYY, HH:mm' : 'ddd D MMM YYYY') : placeholder;
    const choose = (event, date) => onChange(moment(date).format(hasTime ? 'YYYY-MM-DDTHH:mm' : 'YYYY-MM-DD'));

    if (Platform.OS === 'ios' && value) {
        return (
            <View style={styles.picker}>
                <DateTimePicker
                    accessibilityLabel={label}
                    value={shown.toDate()}
                    mode={hasTime ? 'datetime' : 'date'}
                    display="compact"
                    themeVariant="light"
                    accentColor={colors.primary}
                    onValueChange={choose}
                />
            </View>
        );
    }

    function open() {
        // iOS has no empty picker: the first tap fills in a date, and its control then takes this one's place.
        if (Platform.OS === 'ios') return choose(null, shown);
        const askTime = (event, day) => DateTimePickerAndroid.open({ value: day, mode: 'time', onValueChange: choose });
        DateTimePickerAndroid.open({ value: shown.toDate(), mode: 'date', onValueChange: hasTime ? askTime : choose });
    }
    return (
        <Pressable role="button" aria-label={label} aria-valuetext={text} onPress={open} style={styles.picker}>
            <Text style={[textStyles.input, { color: value ? colors.text : colors.muted }]}>{text}</Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    picker: {
        flex: 1,
        minHeight: sizes.touch,
        alignItems: 'flex-start',
        justifyContent: 'center',
        paddingHorizontal: space.md,
    },
});
