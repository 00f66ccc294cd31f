import { View } from 'react-native';
import { useDrops } from '../../hooks/useFilePicker';
import { Chip, chipRow } from '../Chip';
import { Labelled } from '../forms/Labelled';
import { usePickChoices } from './AttachButton';
import { AttachmentTray } from './AttachmentTray';

/** A form's attachments, from `useAttachmentTray`. In a browser it also takes what is pasted or dropped. */
export function AttachmentsField({ tray, label, hint, error }) {
    useDrops(tray, true);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <AttachmentTray tray={tray} />
            <View style={chipRow}>
                {usePickChoices(tray).map((choice) => (
                    <Chip key={choice.title} {...choice} />
                ))}
            </View>
        </Labelled>
    );
}
