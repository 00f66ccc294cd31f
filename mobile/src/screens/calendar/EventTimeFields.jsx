import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../components/forms/DateField';
import { SwitchRow } from '../../components/SwitchRow';
import { space } from '../../constants/theme';
import { endAfterMove, withAllDay } from '../../utils/calendar';

export function EventTimeFields({ form: { watch, getValues, setValue } }) {
    const { t } = useTranslation();
    const [allDay, start] = watch(['allDay', 'start']);
    const lastStart = useRef(start);

    useEffect(() => {
        if (start === lastStart.current || Number.isNaN(Date.parse(start))) return;
        setValue('end', endAfterMove(getValues(), lastStart.current, start), { shouldValidate: true });
        lastStart.current = start;
    }, [start, getValues, setValue]);

    function setAllDay(isOn) {
        const times = { ...withAllDay(getValues(), isOn), allDay: isOn };
        lastStart.current = times.start;
        for (const [name, value] of Object.entries(times)) setValue(name, value, { shouldDirty: true });
    }

    return (
        <>
            <View style={styles.switch}>
                <SwitchRow title={t('calendar.allDay')} isOn={allDay} onChange={setAllDay} />
            </View>
            <DateField key={`start ${allDay}`} name="start" label={t('calendar.start')} hasTime={!allDay} />
            <DateField key={`end ${allDay}`} name="end" label={t('calendar.end')} hasTime={!allDay} />
        </>
    );
}

const styles = StyleSheet.create({
    switch: { marginHorizontal: -space.md, marginVertical: -space.sm },
});
