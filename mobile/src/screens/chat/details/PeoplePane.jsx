import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isAdHoc } from '@tcb/domain/chat';
import { threadsApi } from '../../../api/threads';
import { Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { QueryList } from '../../../components/QueryList';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { space } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useActiveMembers } from '../../../hooks/useMembers';
import { useThread } from '../../../hooks/useThreads';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { PersonSheet } from '../../search/PersonSheet';
import { LinkedRoomSheet } from '../sheets/MeetingSheet';
import { GroupThreadSheet } from './GroupThreadSheet';

export function PeoplePane({ thread }) {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { perform, memberId } = useWorkspace();
    const members = useActiveMembers(thread.memberIds);
    const [sheet, setSheet] = useState(null);
    const [person, setPerson] = useState(null);
    const close = () => setSheet(null);
    const leave = useAction(
        async () => {
            await perform(threadsApi.edit(thread.id, { removeMemberIds: [memberId] }));
            navigate('Chat');
        },
        { title: t('chat.leaveTitle'), message: t('chat.leaveWarning'), action: t('chat.leave'), isDestructive: true },
    );

    const header = (
        <View style={styles.header}>
            {!thread.archived && (
                <RowCard>
                    {isAdHoc(thread) && (
                        <Row icon="user-plus" title={t('chat.editGroup')} onPress={() => setSheet('group')} />
                    )}
                    <Row
                        icon="video"
                        title={t('chat.room')}
                        detail={thread.meetingUrl ?? t('chat.noRoom')}
                        onPress={() => setSheet('room')}
                    />
                    {isAdHoc(thread) && <Row isDanger icon="log-out" title={t('chat.leave')} onPress={leave.onPress} />}
                </RowCard>
            )}
            <Section title={t('common.members', { count: members.length })}>
                {Boolean(thread.refId) && <Caption>{t(`chat.follows.${thread.type}`)}</Caption>}
            </Section>
        </View>
    );
    return (
        <>
            <QueryList
                list={{ ...useThread(thread.id), items: members }}
                header={header}
                renderRow={(member) => (
                    <Row
                        start={<Avatar name={member.displayName} />}
                        title={member.displayName}
                        detail={member.email}
                        onPress={member.id === memberId ? undefined : () => setPerson(member)}
                    />
                )}
            />
            {person && <PersonSheet person={person} onClose={() => setPerson(null)} />}
            {sheet === 'group' && <GroupThreadSheet thread={thread} onClose={close} />}
            {sheet === 'room' && <LinkedRoomSheet thread={thread} onClose={close} />}
        </>
    );
}

const styles = StyleSheet.create({
    header: { padding: space.sm, gap: space.md },
});
