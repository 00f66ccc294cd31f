import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formsApi } from '../../api/forms';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { Section } from '../../components/Section';
import { space as spacing } from '../../constants/theme';
import { useList } from '../../hooks/useQuery';
import { useSpace } from '../../hooks/useSpaces';
import { useCan } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { FillSheet } from './filling/FillSheet';
import { FormsOfSpaceSheet } from './PublishSheet';
import { renderSubmission } from './SubmissionTile';
import { TemplateTile } from './TemplateTile';

function Published({ templates, onFill, onChoose }) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    if (!templates.isLoaded) return <Awaiting query={templates} />;
    if (templates.items.length === 0) {
        return (
            <Prompt
                icon="clipboard"
                title={t('forms.noneTitle')}
                message={t(isGuest ? 'forms.noneForGuests' : 'forms.noneInSpace')}
                action={t('forms.choose')}
                onAction={onChoose}
            />
        );
    }
    return (
        <Section title={t('forms.toFillIn')} action={t('forms.choose')} onAction={onChoose}>
            <View style={styles.stack}>
                {templates.items.map((template) => (
                    <TemplateTile
                        key={template.id}
                        template={template}
                        end={onFill && <Pill label={t('forms.fill')} />}
                        onPress={onFill && (() => onFill(template))}
                    />
                ))}
                {templates.hasMore && <Button look="plain" title={t('common.showMore')} onPress={templates.loadMore} />}
            </View>
        </Section>
    );
}

/** The Forms segment of a space: what is published there, and the submissions that I may see. */
export function FormsPane({ spaceId }) {
    const { t } = useTranslation();
    const space = useSpace(spaceId).record;
    const templates = useList(formsApi.list(spaceId));
    const submissions = useList(formsApi.submissions({ spaceId }));
    const canPublish = useCan('edit', 'form');
    const [picked, setPicked] = useState(null);
    const [isChoosing, setIsChoosing] = useState(false);
    const isOpen = space?.archived === false;
    // What was typed stays on screen even if the form is withdrawn meanwhile.
    const filled = templates.items.find(({ id }) => id === picked?.id) ?? picked;

    const header = (
        <View style={[styles.stack, styles.header]}>
            <Published
                templates={templates}
                onFill={isOpen ? setPicked : undefined}
                onChoose={isOpen && canPublish ? () => setIsChoosing(true) : undefined}
            />
            {submissions.items.length > 0 && <Section title={t('forms.submissions')} />}
        </View>
    );
    const list = {
        ...submissions,
        // One skeleton or error is enough, and the forms above come first.
        isLoaded: submissions.isLoaded || !templates.isLoaded,
        reload: () => Promise.all([templates.reload(), submissions.reload()]),
    };
    return (
        <>
            <QueryList isCards list={list} renderRow={renderSubmission} header={header} empty={null} />
            {filled && <FillSheet template={filled} spaceId={spaceId} onClose={() => setPicked(null)} />}
            {isChoosing && space && <FormsOfSpaceSheet space={space} onClose={() => setIsChoosing(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.md },
    header: { marginBottom: spacing.xs },
});
