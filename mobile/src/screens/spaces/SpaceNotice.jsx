import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacesApi } from '../../api/spaces';
import { AppText } from '../../components/AppText';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { radii, sizes, space as spacing, tones } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useList } from '../../hooks/useQuery';
import { useSheet } from '../../hooks/useSheet';
import { useIsAdmin } from '../../hooks/useViewer';
import { InviteGuestsSheet } from './InviteGuestsSheet';

function Notice({ icon, tone, text, action, onPress }) {
    const Container = onPress ? Tappable : View;
    return (
        <View style={styles.column}>
            <Container label={action} onPress={onPress} style={[styles.notice, { backgroundColor: tone.ground }]}>
                <Glyph name={icon} size={16} color={tone.ink} />
                <AppText variant="caption" color={tone.ink} style={styles.words}>
                    {text}
                </AppText>
                {onPress && (
                    <AppText variant="label" color={tone.ink}>
                        {action}
                    </AppText>
                )}
            </Container>
        </View>
    );
}

/** Inviting the same address again would end the link that is already out, so an open invite leads to People. */
function NoGuestsYet({ space, onInvite }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const count = useList(spacesApi.invites(space.id)).items.length;
    const offer =
        count > 0
            ? {
                  text: t('spaces.invitesOut', { count }),
                  action: t('spaces.seeInvites'),
                  onPress: () => openScreen('SpacePeople', { id: space.id }),
              }
            : { text: t('spaces.noGuests'), action: t('spaces.invite'), onPress: onInvite };
    return <Notice icon="user-plus" tone={tones.violet} {...offer} />;
}

/** Above a space's panes: that it is archived, or that it has no guests yet. */
export function SpaceNotice({ space }) {
    const { t } = useTranslation();
    const isAdmin = useIsAdmin();
    const { sheet, show } = useSheet({ space });
    if (space.archived) return <Notice icon="archive" tone={tones.grey} text={t('spaces.archivedNotice')} />;
    const isEmpty = space.guestIds.length === 0;
    if (!isAdmin) return isEmpty && <Notice icon="user-plus" tone={tones.grey} text={t('spaces.noGuestsAskAdmin')} />;
    return (
        <>
            {isEmpty && <NoGuestsYet space={space} onInvite={() => show(InviteGuestsSheet)} />}
            {sheet}
        </>
    );
}

const styles = StyleSheet.create({
    column: {
        width: '100%',
        maxWidth: sizes.content,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
    },
    notice: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
    },
    words: { flex: 1 },
});
