import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacesApi } from '../../api/spaces';
import { RowCard } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { space } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useAnswer } from '../../hooks/useQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm } from '../../store/confirm';
import { showError } from '../../utils/feedback';

/** The spaces that an admin is not in, and may join. */
export function OtherSpaces() {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const openScreen = useOpenScreen();
    const others = useAnswer(spacesApi.joinable()).answer?.items ?? [];
    if (others.length === 0) return null;

    async function join({ id, name }) {
        const question = {
            title: t('spaces.joinTitle', { name }),
            message: t('spaces.joinWarning'),
            action: t('spaces.join'),
        };
        if (!(await confirm(question))) return;
        await perform(spacesApi.join(id));
        openScreen('Space', { id });
    }

    return (
        <View style={styles.others}>
            <Section title={t('spaces.others')}>
                <RowCard>
                    {others.map((other) => (
                        <Row
                            key={other.id}
                            icon={other.archived ? 'archive' : 'globe'}
                            title={other.name}
                            detail={t(`spaces.kindOfSpace.${other.kind}`)}
                            end={<Pill label={t('spaces.join')} />}
                            onPress={() => join(other).catch(showError)}
                        />
                    ))}
                </RowCard>
            </Section>
        </View>
    );
}

const styles = StyleSheet.create({
    others: { paddingTop: space.lg },
});
