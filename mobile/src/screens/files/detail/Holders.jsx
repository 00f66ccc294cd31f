import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayManageFile } from '@tcb/domain/files';
import { filesApi } from '../../../api/files';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { InternalCard } from '../../../components/InternalCard';
import { Pill } from '../../../components/Pill';
import { RoundButton } from '../../../components/RoundButton';
import { Section } from '../../../components/Section';
import { sizes, space, tones } from '../../../constants/theme';
import { useAnswer } from '../../../hooks/useQuery';
import { useRecord } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { showDone, showError } from '../../../utils/feedback';

const FACE = 36;

function standingOf({ isCurrent, versionNumber, action }) {
    if (isCurrent) return { key: `files.has.${action}`, tone: tones.green };
    return versionNumber ? { key: 'files.stillOn', tone: tones.red } : { key: 'files.notOpened', tone: tones.grey };
}

function HolderRow({ holder, onRemind }) {
    const { t } = useTranslation();
    const { displayName: name = '', isGuest } = useRecord('member', holder.memberId) ?? {};
    const { key, tone } = standingOf(holder);
    return (
        <View style={styles.row}>
            <Avatar name={name} size={FACE} tone={isGuest ? tones.violet : undefined} />
            <AppText numberOfLines={1} style={styles.name}>
                {name}
            </AppText>
            <Pill label={t(key, { number: holder.versionNumber })} tone={tone} />
            {onRemind && !holder.isCurrent && (
                <RoundButton
                    look="plain"
                    icon="bell"
                    label={t('files.remind', { name })}
                    onPress={onRemind}
                    style={styles.bell}
                />
            )}
        </View>
    );
}

export function Holders({ library: { may }, file }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const holders = useAnswer(filesApi.holders(file.id)).answer?.items ?? [];
    if (holders.length === 0) return null;

    const behind = holders.filter((holder) => !holder.isCurrent);
    const reminderFor = (people) => {
        const call = filesApi.remind(
            file.id,
            people.map((holder) => holder.memberId),
        );
        return may(mayManageFile, file)
            ? () => perform(call).then(() => showDone(t('files.reminded')), showError)
            : undefined;
    };
    return (
        <Section
            title={t('files.holders')}
            action={t('files.remindAll')}
            onAction={behind.length > 1 ? reminderFor(behind) : undefined}
        >
            <InternalCard>
                {holders.map((holder) => (
                    <HolderRow key={holder.memberId} holder={holder} onRemind={reminderFor([holder])} />
                ))}
            </InternalCard>
        </Section>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    name: { flex: 1 },
    bell: { marginLeft: -space.sm, marginRight: -space.md },
});
