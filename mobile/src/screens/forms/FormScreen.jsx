import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formsApi } from '../../api/forms';
import { AppText, Caption } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MenuSheet } from '../../components/MenuSheet';
import { Page } from '../../components/Page';
import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { Section } from '../../components/Section';
import { SharedBanner } from '../../components/SharedBanner';
import { space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useList, useOne } from '../../hooks/useQuery';
import { useSheet } from '../../hooks/useSheet';
import { useSpaces } from '../../hooks/useSpaces';
import { useCan } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { BuilderSheet } from './builder/BuilderSheet';
import { FillSheet } from './filling/FillSheet';
import { SpacesOfFormSheet } from './PublishSheet';
import { renderSubmission } from './SubmissionTile';

function Overview({ template, onFill }) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    const spaces = useSpaces().items.filter(({ id }) => template.spaceIds.includes(id));
    const names = spaces.map(({ name }) => name).join(', ');
    // A guest always fills it in from one of their spaces.
    const places = isGuest ? spaces.filter(({ archived }) => !archived) : [{}];
    return (
        <View style={styles.overview}>
            {template.isPublished && (
                <SharedBanner text={names ? t('forms.publishedTo', { names }) : t('forms.publishedElsewhere')} />
            )}
            <Card>
                <AppText numberOfLines={3}>{template.fields.map(({ label }) => label).join(' · ')}</AppText>
                {!isGuest && <Caption>{t('forms.approvedBy', { level: template.approverLevel })}</Caption>}
                {places.map(({ id, name }) => (
                    <Button
                        key={id ?? 'staff'}
                        icon="edit"
                        title={places.length > 1 ? t('forms.fillFor', { name }) : t('forms.fill')}
                        onPress={() => onFill(id)}
                        style={styles.fill}
                    />
                ))}
            </Card>
            <Section title={t('forms.submissions')} />
        </View>
    );
}

function LoadedForm({ template, onDeleted }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const submissions = useList(formsApi.submissions({ templateId: template.id }));
    const [canEdit, canDelete] = [useCan('edit', 'form'), useCan('delete', 'form')];
    const { sheet, show } = useSheet({ template });
    const remove = useAction(() => perform(formsApi.remove(template.id)).then(onDeleted), {
        title: t('forms.deleteTitle', template),
        message: t('forms.deleteMessage'),
        action: t('common.delete'),
        isDestructive: true,
    });
    const menu = [
        canEdit && { icon: 'edit-2', title: t('forms.edit'), onPress: () => show(BuilderSheet) },
        canEdit && { icon: 'globe', title: t('forms.publish'), onPress: () => show(SpacesOfFormSheet) },
        canDelete && { icon: 'trash-2', title: t('forms.deleteForm'), isDanger: true, onPress: remove.onPress },
    ];

    return (
        <Page
            title={template.name}
            subtitle={template.category}
            actions={
                menu.some(Boolean) && (
                    <RoundButton
                        icon="more-vertical"
                        label={t('forms.menu')}
                        onPress={() => show(MenuSheet, { title: template.name, items: menu })}
                    />
                )
            }
        >
            <QueryList
                isCards
                list={submissions}
                renderRow={renderSubmission}
                header={<Overview template={template} onFill={(spaceId) => show(FillSheet, { spaceId })} />}
                empty={<Caption>{t('forms.noSubmissions')}</Caption>}
            />
            {sheet}
        </Page>
    );
}

export function FormScreen({ route, navigation }) {
    const { t } = useTranslation();
    const query = useOne(formsApi.one(route.params.id));
    if (query.record) return <LoadedForm template={query.record} onDeleted={navigation.goBack} />;
    return (
        <Page title={t('forms.one')}>
            <Awaiting query={query} />
        </Page>
    );
}

const styles = StyleSheet.create({
    overview: { gap: space.md, marginBottom: space.xs },
    fill: { marginTop: space.xs },
});
