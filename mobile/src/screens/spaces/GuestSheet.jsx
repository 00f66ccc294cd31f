import { useTranslation } from 'react-i18next';
import { canViewAsGuest } from '@tcb/domain/access';
import { guestEditSchema } from '@tcb/domain/schemas/spaces';
import { spacesApi } from '../../api/spaces';
import { AppText } from '../../components/AppText';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { MenuSheet } from '../../components/MenuSheet';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useCan, useIsAdmin, useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { startGuestPreview } from '../../store/guestPreview';

function LastDaySheet({ guest, place, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const form = useSchemaForm(guestEditSchema, { accessEndsOn: place.accessEndsOn }, async (fields) => {
        await perform(spacesApi.editGuest(place.spaceId, guest.id, fields));
        onClose();
    });
    return (
        <FormSheet title={guest.displayName} form={form} onClose={onClose}>
            <DateField name="accessEndsOn" label={t('spaces.lastDay')} hint={t('spaces.lastDayHint')} isOptional />
        </FormSheet>
    );
}

/** What staff can do about one guest. `place` is the guest's `spaceGuest` record. */
export function GuestSheet({ guest, place, show, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const viewer = useViewer();
    const isAdmin = useIsAdmin();
    const canRemove = useCan('edit', 'extranet');

    const remove = useAction(() => perform(spacesApi.removeMember(place.spaceId, guest.id)), {
        title: t('spaces.removeTitle', { name: guest.displayName }),
        message: t('spaces.removeWarning'),
        action: t('spaces.remove'),
        isDestructive: true,
    });

    const items = [
        canViewAsGuest(viewer) && {
            icon: 'eye',
            title: t('spaces.viewAsThisGuest'),
            onPress: () => startGuestPreview(place.spaceId, guest),
        },
        isAdmin && {
            icon: 'calendar',
            title: t('spaces.setLastDay'),
            onPress: () => show(LastDaySheet, { guest, place }),
        },
        canRemove && { icon: 'user-x', title: t('spaces.remove'), isDanger: true, onPress: remove.onPress },
    ];
    return (
        <MenuSheet title={guest.displayName} items={items} onClose={onClose}>
            <AppText color={colors.muted} selectable>
                {guest.email}
            </AppText>
        </MenuSheet>
    );
}
