import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacesApi } from '../../api/spaces';
import { Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { space as spacing, tones } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useSpaces } from '../../hooks/useSpaces';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm } from '../../store/confirm';
import { SharePreview } from './SharePreview';

/** Props for a button that takes a task out of a space, after asking. */
export function useWithdrawal(space, taskId, onDone) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const label = t('progress.withdrawFrom', { name: space?.name });
    const action = useAction(async () => {
        const question = { title: `${label}?`, message: t('progress.withdrawNote'), action: t('progress.withdraw') };
        if (!(await confirm({ ...question, isDestructive: true }))) return;
        await perform(spacesApi.withdraw(space.id, 'task', taskId));
        onDone?.();
    });
    return { ...action, label };
}

function SpaceRow({ space, task }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const share = useAction(() => perform(spacesApi.share(space.id, 'task', task.id, 'sharedTask')));
    const withdrawal = useWithdrawal(space, task.id);
    const isShared = task.sharedSpaceIds.includes(space.id);
    return (
        <Row
            start={<Avatar icon="globe" tone={isShared ? tones.violet : tones.grey} />}
            title={space.name}
            detail={t('progress.guests', { count: space.guestIds.length })}
            end={
                isShared ? (
                    <Button look="outline" title={t('progress.withdraw')} {...withdrawal} />
                ) : (
                    <Button
                        title={t('progress.share')}
                        label={t('progress.shareWith', { name: space.name })}
                        {...share}
                    />
                )
            }
        />
    );
}

/** Shares one task into my spaces, or withdraws it. */
export function ShareTaskSheet({ task, onClose }) {
    const { t } = useTranslation();
    const spaces = useSpaces();
    const offered = spaces.items.filter(
        ({ id, archived }) => task.sharedSpaceIds.includes(id) || !(archived || task.archived),
    );
    return (
        <Sheet title={t('progress.shareWithGuests')} onClose={onClose}>
            <SharePreview tasks={[task]} />
            <View style={styles.rows}>
                {offered.map((space) => (
                    <SpaceRow key={space.id} space={space} task={task} />
                ))}
            </View>
            {spaces.items.length === 0 &&
                (spaces.isLoaded ? <Caption>{t('progress.noSpaces')}</Caption> : <Awaiting query={spaces} />)}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.md },
});
