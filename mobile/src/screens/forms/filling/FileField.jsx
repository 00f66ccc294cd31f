import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { oversizeMessage } from '@tcb/domain/forms';
import { usePickChoices } from '../../../components/attachments/AttachButton';
import { AttachmentTray } from '../../../components/attachments/AttachmentTray';
import { Chip, chipRow } from '../../../components/Chip';
import { useField } from '../../../components/forms/Form';
import { Labelled } from '../../../components/forms/Labelled';
import { useAttachmentTray } from '../../../hooks/useAttachmentTray';
import { useDrops } from '../../../hooks/useFilePicker';

/**
 * Its value is the ids of its files. It lists its tray in `trays`, from where the form uploads them.
 * With two such fields a dropped file could be meant for either, so only one that `takesDrops` gets it.
 */
export function FileField({ name, label, trays, takesDrops }) {
    const { t } = useTranslation();
    const { onChange, error } = useField(name);
    const tray = useAttachmentTray();
    useDrops(tray, takesDrops);

    const reportIds = useEffectEvent(() => tray.isChanged && onChange(tray.items.map(({ id }) => id)));
    useEffect(() => void reportIds(), [tray.entries]);
    useEffect(() => {
        trays.set(name, tray);
        return () => void trays.delete(name);
    });

    return (
        <Labelled label={label} hint={t('forms.fileHint')} error={oversizeMessage(tray.items) ?? error}>
            <AttachmentTray tray={tray} />
            <View role="group" aria-label={label} style={chipRow}>
                {usePickChoices(tray).map((choice) => (
                    <Chip key={choice.title} {...choice} />
                ))}
            </View>
        </Labelled>
    );
}
