import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { attendanceApi } from '../../../api/attendance';
import { AddButton } from '../../../components/AddButton';
import { Avatar } from '../../../components/Avatar';
import { AvatarStack } from '../../../components/AvatarStack';
import { RowCard } from '../../../components/Card';
import { Prompt } from '../../../components/Prompt';
import { QueryList } from '../../../components/QueryList';
import { Row } from '../../../components/Row';
import { space } from '../../../constants/theme';
import { useActiveMembers } from '../../../hooks/useMembers';
import { useList } from '../../../hooks/useQuery';
import { distanceText } from '../../../utils/attendanceWords';
import { AttendanceMap } from '../AttendanceMap';
import { PlaceSheet } from './PlaceSheet';

function PlaceRow({ place, onPress }) {
    const { t } = useTranslation();
    const memberIds = useActiveMembers(place.assignedMemberIds).map(({ id }) => id);
    return (
        <RowCard>
            <Row
                start={<Avatar icon="map-pin" />}
                title={place.name}
                detail={`${distanceText(place.radiusM)} · ${t('common.members', { count: memberIds.length })}`}
                end={<AvatarStack memberIds={memberIds.slice(0, 3)} />}
                onPress={onPress}
            />
        </RowCard>
    );
}

export function PlacesPane({ addsMe }) {
    const { t } = useTranslation();
    const places = useList(attendanceApi.places());
    const [editing, setEditing] = useState(null);
    const hasPlaces = places.items.length > 0;
    const map = (
        <View style={styles.map}>
            <AttendanceMap label={t('attendance.maps.places')} areas={places.items} />
        </View>
    );
    return (
        <>
            <QueryList
                isCards
                hasAddButton
                list={places}
                header={hasPlaces ? map : null}
                renderRow={(place) => <PlaceRow place={place} onPress={() => setEditing({ place })} />}
                empty={
                    <Prompt
                        icon="map-pin"
                        title={t('attendance.places.noneTitle')}
                        message={t('attendance.places.none')}
                        action={t('attendance.places.new')}
                        onAction={() => setEditing({})}
                    />
                }
            />
            {hasPlaces && <AddButton label={t('attendance.places.new')} onPress={() => setEditing({})} />}
            {editing && <PlaceSheet place={editing.place} addsMe={addsMe} onClose={() => setEditing(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    map: { marginBottom: space.md },
});
