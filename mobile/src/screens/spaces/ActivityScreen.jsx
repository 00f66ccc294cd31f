import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacesApi } from '../../api/spaces';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { GuestBadge } from '../../components/GuestBadge';
import { InternalCard } from '../../components/InternalCard';
import { Page } from '../../components/Page';
import { QueryList } from '../../components/QueryList';
import { space, tones } from '../../constants/theme';
import { useList } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecords';
import { useSpace } from '../../hooks/useSpaces';
import { dayName, timeOfDay } from '../../utils/dates';

/** Each feature words its own verbs, under `activity` in its locale file. */
const FEATURES = ['spaces', 'files', 'progress', 'forms'];

const FACE = 40;

function ActivityLine({ line: { actorId, verb, subject, createdAt } }) {
    const { t } = useTranslation();
    const actor = useRecord('member', actorId);
    const keys = [...FEATURES.map((feature) => `${feature}.activity.${verb}`), 'spaces.activity.other'];
    return (
        // Nothing here can be pressed, so the lines take the focus to let a keyboard scroll.
        <View focusable style={styles.line}>
            {actor ? (
                <Avatar name={actor.displayName} size={FACE} tone={actor.isGuest ? tones.violet : undefined} />
            ) : (
                <Avatar icon="clock" size={FACE} tone={tones.grey} />
            )}
            <View style={styles.words}>
                <AppText>{t(keys, { actor: actor?.displayName ?? '', subject })}</AppText>
                <Caption>{`${dayName(createdAt)} · ${timeOfDay(createdAt)}`}</Caption>
            </View>
            <GuestBadge memberId={actorId} />
        </View>
    );
}

export function ActivityScreen({ route: { params } }) {
    const { t } = useTranslation();
    const lines = useList(spacesApi.activity(params.id));
    return (
        <Page title={t('spaces.activityTitle')} subtitle={useSpace(params.id).record?.name}>
            <QueryList
                list={lines}
                header={
                    lines.isLoaded ? <InternalCard label={t('spaces.activityIsInternal')} style={styles.note} /> : null
                }
                renderRow={(line) => <ActivityLine line={line} />}
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    note: { margin: space.sm },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
    words: { flex: 1 },
});
