import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacesApi } from '../../api/spaces';
import { RowCard } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useLayout';
import { useAnswer } from '../../hooks/useQuery';
import { useWorkspace } from '../../hooks/useWorkspace';

function JoinableRow({ id, name, kind, archived }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const openScreen = useOpenScreen();
    const join = useAction(() => perform(spacesApi.join(id)).then(() => openScreen('Space', { id })), {
        title: t('spaces.joinTitle', { name }),
        message: t('spaces.joinWarning'),
        action: t('spaces.join'),
    });
    return (
        <Row
            icon={archived ? 'archive' : 'globe'}
            title={name}
            detail={t(`spaces.kindOfSpace.${kind}`)}
            end={<Pill label={t('spaces.join')} />}
            onPress={join.onPress}
        />
    );
}

/** The spaces that an admin is not in, and may join. */
export function OtherSpaces() {
    const { t } = useTranslation();
    const others = useAnswer(spacesApi.joinable()).answer?.items ?? [];
    if (others.length === 0) return null;
    return (
        <View style={styles.others}>
            <Section title={t('spaces.others')}>
                <RowCard>
                    {others.map((other) => (
                        <JoinableRow key={other.id} {...other} />
                    ))}
                </RowCard>
            </Section>
        </View>
    );
}

const styles = StyleSheet.create({
    others: { paddingTop: space.lg },
});
