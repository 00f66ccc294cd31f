import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { DatePicker } from '../../device/DatePicker';
import { RoundButton } from '../RoundButton';
import { FieldFrame } from './FieldFrame';
import { useField } from './Form';
import { Labelled } from './Labelled';

/** Anything that is not a date passes through, for the schema to refuse. */
function convert(text, write) {
    const time = moment(text, moment.ISO_8601, true);
    return time.isValid() ? write(time) : (text ?? null);
}

const toWallClock = (instant) => convert(instant, (time) => time.format('YYYY-MM-DDTHH:mm'));
const toInstant = (wallClock) => convert(wallClock, (time) => time.toISOString());

/**
 * A calendar date (`YYYY-MM-DD`), or with `hasTime` an instant, shown in the device's zone. An `isOptional`
 * one can be cleared to null. A phone's picker starts at `suggestion` while the field is empty.
 */
export function DateField({ name, label, hint, hasTime, isOptional, suggestion }) {
    const { t } = useTranslation();
    const { value, onChange, error } = useField(name);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <FieldFrame isInvalid={Boolean(error)}>
                <DatePicker
                    label={label}
                    placeholder={t('common.chooseDate')}
                    value={hasTime ? toWallClock(value) : (value ?? null)}
                    suggestion={suggestion ?? undefined}
                    hasTime={hasTime}
                    isInvalid={Boolean(error)}
                    onChange={(picked) => onChange(hasTime ? toInstant(picked) : picked)}
                />
                {isOptional && Boolean(value) && (
                    <RoundButton
                        look="quiet"
                        icon="x"
                        label={t('common.clearNamed', { name: label })}
                        onPress={() => onChange(null)}
                    />
                )}
            </FieldFrame>
        </Labelled>
    );
}
