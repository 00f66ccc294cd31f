import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { attendanceApi } from '../../../api/attendance';
import { Chip, chipRow } from '../../../components/Chip';
import { SearchBox } from '../../../components/forms/TextBox';
import { LoadingRows } from '../../../components/LoadingRows';
import { Prompt } from '../../../components/Prompt';
import { QueryList } from '../../../components/QueryList';
import { space } from '../../../constants/theme';
import { useWorkClock } from '../../../hooks/useMyAttendance';
import { useList } from '../../../hooks/useQuery';
import { useTeamDay } from '../../../hooks/useTeamDay';
import { checkInPosition } from '../../../utils/attendanceWords';
import { timeOfDay } from '../../../utils/dates';
import { filterPeople, initialsOf } from '../../../utils/people';
import { AttendanceMap } from '../AttendanceMap';
import { DayRow } from '../DayRow';
import { DaySheet } from '../DaySheet';
import { DayStepper } from './DayStepper';

const SEARCH_FROM = 12;

/** Where someone was last known to be. */
function pinOf({ member: { id, displayName }, day }) {
    const { lat, lng } = day.lastPing ?? checkInPosition(day);
    const name = `${displayName} · ${timeOfDay(day.lastPing?.at ?? day.checkInAt)}`;
    return { id, lat, lng, name, mark: initialsOf(displayName) };
}

function narrow(rows, standing, query) {
    const members = rows.map((row) => row.member);
    const named = new Set(filterPeople(members, query));
    return rows.filter((row) => named.has(row.member) && (!standing || row.standing === standing));
}

export function TeamPane() {
    const { t } = useTranslation();
    const { today } = useWorkClock();
    const [pastDate, setPastDate] = useState(null);
    const [wanted, setWanted] = useState(null);
    const [query, setQuery] = useState('');
    const [openId, setOpenId] = useState(null);
    const date = pastDate ?? today;
    const team = useTeamDay(date, today);
    const places = useList(attendanceApi.places());

    const standings = [date < today ? 'flagged' : 'in', 'done', 'out'];
    const standing = standings.includes(wanted) ? wanted : null;
    const rows = narrow(team.items, standing, query);
    const present = rows.filter(({ day }) => day);
    const placeIds = new Set(present.map(({ day }) => day.placeId));

    const header = (
        <View style={styles.header}>
            <DayStepper date={date} today={today} onChange={(chosen) => setPastDate(chosen < today ? chosen : null)} />
            {team.isWhole && (
                <View style={chipRow}>
                    {standings.map((each) => (
                        <Chip
                            key={each}
                            role="checkbox"
                            isOn={each === standing}
                            title={`${t(`attendance.standing.${each}`)} · ${team.items.filter((row) => row.standing === each).length}`}
                            onPress={() => setWanted(each === standing ? null : each)}
                        />
                    ))}
                </View>
            )}
            {(team.items.length >= SEARCH_FROM || query !== '') && (
                <SearchBox label={t('common.findPeople')} value={query} onChangeText={setQuery} />
            )}
            <AttendanceMap
                key={date}
                label={t('attendance.maps.team')}
                areas={places.items.filter(({ id }) => placeIds.has(id))}
                pins={present.map(pinOf)}
            />
        </View>
    );

    const noteOf = ({ lastPing }) =>
        lastPing
            ? t('attendance.team.lastLocation', { time: timeOfDay(lastPing.at) })
            : t('attendance.team.noLocation');

    return (
        <>
            <QueryList
                isCards
                list={{ ...team, items: rows, isLoaded: team.isWhole || rows.length > 0 }}
                footer={!team.isWhole && !team.error && rows.length > 0 ? <LoadingRows /> : null}
                header={header}
                renderRow={({ member: { displayName }, day }) => (
                    <DayRow
                        title={displayName}
                        personName={displayName}
                        day={day}
                        note={day && noteOf(day)}
                        onOpen={setOpenId}
                    />
                )}
                empty={<Prompt icon="users" title={t('common.nobodyMatches')} message={t('attendance.team.none')} />}
            />
            {openId && <DaySheet id={openId} onClose={() => setOpenId(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: space.md, marginBottom: space.md },
});
