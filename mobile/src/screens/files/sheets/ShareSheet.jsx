import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { filesApi } from '../../../api/files';
import { spacesApi } from '../../../api/spaces';
import { Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Awaiting } from '../../../components/Awaiting';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { space as spacing, tones } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useAnswer } from '../../../hooks/useQuery';
import { useGuestsOf, useSpaces } from '../../../hooks/useSpaces';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { confirm } from '../../../store/confirm';

/** Asks, then withdraws a share. Resolves with whether it did. */
export function useWithdrawal() {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    return async (share) => {
        const message = t('files.withdrawMessage');
        const question = {
            title: t('files.withdrawTitle', share),
            message,
            action: t('files.withdraw'),
            isDestructive: true,
        };
        if (!(await confirm(question))) return false;
        await perform(filesApi.remove(share.id));
        return true;
    };
}

export function useGuestNames(space) {
    const { t } = useTranslation();
    const names = useGuestsOf(space).map((guest) => guest.displayName);
    return names.join(', ') || t('files.noGuestsYet');
}

function SpaceChoice({ file, space, share }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const withdraw = useWithdrawal();
    const sharing = useAction(() => perform(spacesApi.share(space.id, 'file', file.id, 'file')));
    const withdrawing = useAction(() => withdraw(share));
    const isBehind = share?.versionNumber < file.versionNumber && !space.archived;
    const updateLabel = t('files.updateShare', { name: space.name, number: file.versionNumber });
    return (
        <>
            <Row
                start={<Avatar icon="globe" tone={share ? tones.violet : tones.grey} />}
                title={space.name}
                detail={useGuestNames(space)}
                end={
                    share ? (
                        <Button
                            look="outline"
                            title={t('files.withdraw')}
                            label={t('files.withdrawFrom', space)}
                            {...withdrawing}
                        />
                    ) : (
                        <Button title={t('files.shareAction')} label={t('files.shareWith', space)} {...sharing} />
                    )
                }
            />
            {isBehind && <Button look="plain" title={updateLabel} {...sharing} />}
        </>
    );
}

export function ShareSheet({ file, onClose }) {
    const { t } = useTranslation();
    const history = useAnswer(filesApi.history(file.id));
    const spaces = useSpaces();
    const shareIn = (space) => history.answer?.shares.find((share) => share.containerId === space.id);
    const choices = spaces.items.filter((space) => !space.archived || shareIn(space));
    const unloaded = [history, spaces].find((query) => !query.isLoaded);
    return (
        <Sheet title={t('files.share')} onClose={onClose}>
            <Caption>{t(unloaded || choices.length > 0 ? 'files.shareHint' : 'files.noSpaces')}</Caption>
            {unloaded ? (
                <Awaiting query={unloaded} />
            ) : (
                <View style={styles.rows}>
                    {choices.map((space) => (
                        <SpaceChoice key={space.id} file={file} space={space} share={shareIn(space)} />
                    ))}
                </View>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.md },
});
