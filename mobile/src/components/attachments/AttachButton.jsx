import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PICK_SOURCES } from '../../device/pickers';
import { MenuSheet } from '../MenuSheet';
import { RoundButton } from '../RoundButton';

const ICONS = { camera: 'camera', gallery: 'image', document: 'file' };

/** `{ icon, title, onPress }` for each place that a picker or a tray can take files from. */
export function usePickChoices(picker) {
    const { t } = useTranslation();
    return PICK_SOURCES.map((source) => ({
        icon: ICONS[source],
        title: t(`files.sources.${source}`),
        onPress: () => picker.pick(source),
    }));
}

export function AttachButton({ tray }) {
    const { t } = useTranslation();
    const [isChoosing, setIsChoosing] = useState(false);
    const choices = usePickChoices(tray);
    function choose() {
        Keyboard.dismiss();
        setIsChoosing(true);
    }
    return (
        <>
            <RoundButton look="plain" icon="paperclip" label={t('files.attach')} onPress={choose} />
            {isChoosing && <MenuSheet title={t('files.attach')} items={choices} onClose={() => setIsChoosing(false)} />}
        </>
    );
}
