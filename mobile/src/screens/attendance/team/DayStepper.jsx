import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { addDays } from '@tcb/domain/dates';
import { date as dateField } from '@tcb/domain/schemas/fields';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/forms/DateField';
import { Form } from '../../../components/forms/Form';
import { Glyph } from '../../../components/Glyph';
import { RoundButton } from '../../../components/RoundButton';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { sizes, space } from '../../../constants/theme';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { workdayName } from '../../../utils/attendanceWords';

const EARLIEST = '2000-01-01';

function DateSheet({ date, today, onChange, onClose }) {
    const { t } = useTranslation();
    const schema = z.object({
        date: dateField.refine((value) => value >= EARLIEST && value <= today, t('attendance.team.pastOnly')),
    });
    const form = useSchemaForm(schema, { date }, async (fields) => {
        onChange(fields.date);
        onClose();
    });
    return (
        <Sheet title={t('attendance.team.chooseDay')} onClose={onClose}>
            <Form form={form} action={t('attendance.team.showDay')}>
                <DateField name="date" label={t('attendance.team.day')} />
            </Form>
        </Sheet>
    );
}

export function DayStepper({ date, today, onChange }) {
    const { t } = useTranslation();
    const [isChoosing, setIsChoosing] = useState(false);
    const name = workdayName(date, today);
    return (
        <Card style={styles.card}>
            <RoundButton
                look="plain"
                icon="chevron-left"
                label={t('attendance.team.previous')}
                onPress={() => onChange(addDays(date, -1))}
            />
            <Tappable
                label={`${t('attendance.team.chooseDay')}: ${name}`}
                onPress={() => setIsChoosing(true)}
                style={styles.date}
            >
                <Glyph name="calendar" size={16} />
                <AppText variant="strong">{name}</AppText>
            </Tappable>
            <RoundButton
                look="plain"
                icon="chevron-right"
                label={t('attendance.team.next')}
                disabled={date >= today}
                onPress={() => onChange(addDays(date, 1))}
            />
            {isChoosing && (
                <DateSheet date={date} today={today} onChange={onChange} onClose={() => setIsChoosing(false)} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
    date: {
        flex: 1,
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
    },
});
