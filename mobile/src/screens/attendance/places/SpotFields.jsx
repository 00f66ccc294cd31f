import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ATTENDANCE } from '@tcb/domain/attendance';
import { splitCoordinates } from '@tcb/domain/geography';
import { newPlaceSchema } from '@tcb/domain/schemas/attendance';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { space } from '../../../constants/theme';
import { hasStreetMap } from '../../../device/map';
import { useAttempt, useIsLocationDenied } from '../../../hooks/useLocating';
import { locate } from '../../../store/location/permission';
import { distanceText } from '../../../utils/attendanceWords';
import { AttendanceMap } from '../AttendanceMap';
import { DeniedNotice, FailureNotice } from '../LocationNotices';

const FIELDS = ['lat', 'lng', 'radiusM'];

/** Six decimals are about ten centimetres. */
const typedAs = (degrees) => String(Number(degrees.toFixed(6)));

/** Where a place is and how wide: typed, pasted, taken from the device, or tapped on the map. */
export function SpotFields({ form }) {
    const { t } = useTranslation();
    const typed = useWatch({ control: form.control, name: FIELDS });
    const [lat, lng, radiusM] = FIELDS.map((name, index) => newPlaceSchema.shape[name].safeParse(typed[index]).data);
    const isPlaced = lat !== undefined && lng !== undefined;
    const [accuracyM, setAccuracyM] = useState(null);
    const { run, isBusy, failure } = useAttempt();
    const isDenied = useIsLocationDenied();

    function fill(texts, foundWithinM = null) {
        setAccuracyM(foundWithinM);
        for (const [name, text] of Object.entries(texts))
            form.setValue(name, text, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    }
    const moveTo = (spot) => fill({ lat: typedAs(spot.lat), lng: typedAs(spot.lng) }, spot.accuracyM);

    // A pair that is being typed looks whole after its first decimal, so only a pasted one is split at once.
    const enter = (name, before) => (text) =>
        fill((Math.abs(text.length - before.length) > 1 && splitCoordinates(text)) || { [name]: text });

    return (
        <>
            <View style={styles.group}>
                <View style={styles.pair}>
                    {['lat', 'lng'].map((name, index) => (
                        <View key={name} style={styles.half}>
                            <TextField
                                name={name}
                                kind="number"
                                label={t(`attendance.places.${name}`)}
                                onChangeText={enter(name, typed[index])}
                            />
                        </View>
                    ))}
                </View>
                {isDenied ? (
                    <DeniedNotice />
                ) : (
                    <Button
                        look="tinted"
                        icon="crosshair"
                        title={t('attendance.places.useMyLocation')}
                        isBusy={isBusy}
                        onPress={() => run(async () => moveTo(await locate()))}
                    />
                )}
                <FailureNotice message={failure} />
                <AttendanceMap
                    label={t('attendance.maps.place')}
                    areas={
                        isPlaced
                            ? [{ id: 'place', name: '', lat, lng, radiusM: radiusM ?? ATTENDANCE.radiusM.min }]
                            : []
                    }
                    onPick={moveTo}
                />
                <Caption>
                    {accuracyM !== null &&
                        `${t('attendance.places.foundWithin', { distance: distanceText(accuracyM) })} `}
                    {t(isPlaced || hasStreetMap ? 'attendance.places.tapHint' : 'attendance.places.pasteHint')}
                </Caption>
            </View>
            <TextField
                name="radiusM"
                kind="number"
                label={t('attendance.places.radius')}
                hint={t('attendance.places.radiusHint')}
            />
        </>
    );
}

const styles = StyleSheet.create({
    group: { gap: space.sm },
    pair: { flexDirection: 'row', gap: space.md },
    half: { flex: 1 },
});
