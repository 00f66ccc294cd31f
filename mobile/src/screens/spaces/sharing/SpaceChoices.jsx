import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Awaiting } from '../../../components/Awaiting';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { space as spacing, tones } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useGuestNames, useSpaces } from '../../../hooks/useSpaces';

function SpaceChoice({ space, isShared, onShare, onWithdraw }) {
    const { t } = useTranslation();
    const action = useAction(() => (isShared ? onWithdraw : onShare)(space));
    return (
        <Row
            start={<Avatar icon="globe" tone={isShared ? tones.violet : tones.grey} />}
            title={space.name}
            detail={useGuestNames(space)}
            end={
                <Button
                    look={isShared ? 'outline' : 'primary'}
                    title={t(isShared ? 'spaces.withdraw' : 'spaces.share')}
                    label={t(isShared ? 'spaces.withdrawFrom' : 'spaces.shareWith', space)}
                    {...action}
                />
            }
        />
    );
}

/** My spaces, each with a button that shares one task or file into it, or withdraws that. */
export function SpaceChoices({ sharedSpaceIds, canShare = true, ...actions }) {
    const { t } = useTranslation();
    const spaces = useSpaces();
    const offered = spaces.items.filter(({ id, archived }) => sharedSpaceIds.includes(id) || (canShare && !archived));
    if (offered.length === 0) {
        return spaces.isLoaded ? <Caption>{t('spaces.noneToShareWith')}</Caption> : <Awaiting query={spaces} />;
    }
    return (
        <View style={styles.rows}>
            {offered.map((space) => (
                <SpaceChoice key={space.id} space={space} isShared={sharedSpaceIds.includes(space.id)} {...actions} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.md },
});
