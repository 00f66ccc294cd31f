import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formsApi } from '../../api/forms';
import { Caption } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { space as spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useApprovers } from '../../hooks/useForms';
import { useList } from '../../hooks/useQuery';
import { useSpaces } from '../../hooks/useSpaces';
import { useWorkspace } from '../../hooks/useWorkspace';

function Publication({ template, space, title, detail }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const isOn = template.spaceIds.includes(space.id);
    const { onPress, isBusy } = useAction(() => perform(formsApi.setPublished(template.id, space.id, !isOn)));
    const hasApprover = useApprovers({ ...template, spaceId: space.id }).length > 0;
    return (
        <SwitchRow
            title={title}
            detail={hasApprover ? detail : t('forms.noApprover', { level: template.approverLevel })}
            isOn={isOn}
            disabled={isBusy}
            onChange={onPress}
        />
    );
}

function Publications({ title, list, none, renderRow, onClose }) {
    const { t } = useTranslation();
    return (
        <Sheet title={title} onClose={onClose}>
            {list.isLoaded ? (
                <Caption>{list.items.length > 0 ? t('forms.publishHint') : none}</Caption>
            ) : (
                <Awaiting query={list} />
            )}
            <View style={styles.rows}>{list.items.map(renderRow)}</View>
            {list.hasMore && <Button look="plain" title={t('common.showMore')} onPress={list.loadMore} />}
        </Sheet>
    );
}

/** Chooses the spaces of one form. */
export function SpacesOfFormSheet({ template, onClose }) {
    const { t } = useTranslation();
    const spaces = useSpaces();
    const items = spaces.items.filter(({ id, archived }) => !archived || template.spaceIds.includes(id));
    const renderRow = (space) => (
        <Publication
            key={space.id}
            template={template}
            space={space}
            title={space.name}
            detail={t('forms.guestCount', { count: space.guestIds.length })}
        />
    );
    return (
        <Publications
            title={t('forms.publish')}
            list={{ ...spaces, items }}
            none={t('forms.noSpaces')}
            renderRow={renderRow}
            onClose={onClose}
        />
    );
}

/** Chooses the forms of one space. */
export function FormsOfSpaceSheet({ space, onClose }) {
    const { t } = useTranslation();
    const templates = useList(formsApi.list());
    const renderRow = (template) => (
        <Publication
            key={template.id}
            template={template}
            space={space}
            title={template.name}
            detail={template.category}
        />
    );
    return (
        <Publications
            title={t('forms.choose')}
            list={templates}
            none={t('forms.noneToPublish')}
            renderRow={renderRow}
            onClose={onClose}
        />
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.md },
});
