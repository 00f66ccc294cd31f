import { StyleSheet, View } from 'react-native';
import { projectsApi } from '../../api/projects';
import { Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { GuestBadge } from '../../components/GuestBadge';
import { Tappable } from '../../components/Tappable';
import { colors, radii, space, tones } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { useOne } from '../../hooks/useQuery';
import { useSpace } from '../../hooks/useSpaces';
import { briefTime } from '../../utils/dates';
import { plainText } from '../../utils/formatting';
import { Highlighted } from './Highlighted';

const ICONS = {
    tasks: 'check-square',
    topics: 'message-square',
    comments: 'corner-down-right',
    messages: 'message-circle',
    files: 'file-text',
    forms: 'clipboard',
};

const FACE = 40;

/** The project or space that a hit is in, which tells a project's file from its shares. */
function usePlaceName({ containerType, containerId, projectId, spaceId }) {
    const inProject = projectId ?? (containerType === 'project' && containerId);
    const project = useOne(inProject && projectsApi.one(inProject)).record;
    const shared = useSpace(spaceId ?? (containerType === 'extranet' && containerId)).record;
    return (project ?? shared)?.name;
}

export function HitRow({ group, record, query, onPress }) {
    const { title, excerpt, icon = ICONS[group] } = record.hit;
    const writer = useMemberName(record.senderId ?? record.authorId);
    const place = usePlaceName(record) ?? record.origin?.title ?? record.hit.place;
    const isPerson = group === 'members';
    const when = !isPerson && (record.sentAt ?? record.createdAt ?? record.at);
    return (
        <Tappable role="link" onPress={onPress} style={styles.row}>
            {isPerson ? (
                <Avatar name={title} size={FACE} tone={record.isGuest ? tones.violet : undefined} />
            ) : (
                <Avatar
                    icon={record.internal ? 'lock' : icon}
                    size={FACE}
                    tone={record.internal ? tones.amber : tones.blue}
                />
            )}
            <View style={styles.words}>
                <Highlighted variant="item" numberOfLines={2} text={title || writer} query={query} />
                {Boolean(excerpt) && (
                    <Highlighted
                        variant="caption"
                        color={colors.muted}
                        numberOfLines={2}
                        text={plainText(excerpt)}
                        query={query}
                    />
                )}
                {Boolean(place) && <Caption numberOfLines={1}>{place}</Caption>}
            </View>
            {isPerson && <GuestBadge memberId={record.id} />}
            {Boolean(when) && <Caption>{briefTime(when)}</Caption>}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm + space.xxs,
        borderRadius: radii.control,
    },
    words: { flex: 1 },
});
