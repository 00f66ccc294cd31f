import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { PageScroll } from '../../components/Page';
import { Section } from '../../components/Section';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { AdminPage } from './AdminPage';
import { WorkspaceSheet } from './WorkspaceSheet';

/** By section, the screens that it leads to and their icons. */
const LINKS = {
    people: { Members: 'users', Departments: 'git-merge', Groups: 'user-check', Ranks: 'award', Permissions: 'shield' },
    work: { StatusSets: 'sliders', AttendancePlaces: 'map-pin' },
    integrations: { MeetingService: 'video', Sites: 'shopping-bag' },
};

export function AdminScreen() {
    const { t } = useTranslation();
    const workspace = useRecord('workspace', useWorkspace().workspaceId);
    const [isEditing, setIsEditing] = useState(false);
    return (
        <AdminPage title={t('admin.title')}>
            <PageScroll>
                <RowCard>
                    <LinkRow
                        icon="grid"
                        title={workspace?.name}
                        detail={t('admin.inZone', workspace)}
                        onPress={() => setIsEditing(true)}
                    />
                </RowCard>
                {Object.entries(LINKS).map(([section, links]) => (
                    <Section key={section} title={t(`admin.sections.${section}`)}>
                        <RowCard>
                            {Object.entries(links).map(([screen, icon]) => (
                                <LinkRow
                                    key={screen}
                                    screen={screen}
                                    icon={icon}
                                    title={t(`admin.links.${screen}.title`)}
                                    detail={t(`admin.links.${screen}.detail`)}
                                />
                            ))}
                        </RowCard>
                    </Section>
                ))}
            </PageScroll>
            {isEditing && <WorkspaceSheet workspace={workspace} onClose={() => setIsEditing(false)} />}
        </AdminPage>
    );
}
