import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mayManageFile } from '@tcb/domain/files';
import { filesApi } from '../../../api/files';
import { Caption } from '../../../components/AppText';
import { Awaiting } from '../../../components/Awaiting';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { newId } from '../../../device/ids';
import { useAction } from '../../../hooks/useAction';
import { useOpenScreen } from '../../../hooks/useLayout';
import { useAnswer } from '../../../hooks/useQuery';
import { useViewer } from '../../../hooks/useViewer';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { showDone } from '../../../utils/feedback';
import { ProjectChooser } from '../../projects/ProjectChooser';
import { NextVersionSheet } from './VersionSheet';

function CopyButton({ file, copies, project, show, openScreen, onClose }) {
    const { t } = useTranslation();
    const { perform, send } = useWorkspace();
    const viewer = useViewer();
    const [id] = useState(newId);

    async function copy(fields) {
        await perform(filesApi.copy(file.id, { id, ...fields }));
        showDone(t('files.copied', project));
        openScreen('File', { id: fields.versionOf ?? id });
    }
    const copyAsNew = () => copy({ projectId: project.id });

    const action = useAction(async () => {
        const namesakes = (await send(filesApi.namedInProject(project.id, file.name))).data.items;
        const earlier = [...copies, ...namesakes].find(
            (each) => each.containerId === project.id && mayManageFile(viewer, each),
        );
        if (!earlier) return copyAsNew().then(onClose);
        show(NextVersionSheet, {
            file: earlier,
            content: file,
            notice: t(copies.includes(earlier) ? 'files.copyExists' : 'files.copyNamesake', project),
            action: 'files.copyAsVersion',
            save: (note) => copy({ versionOf: earlier.id, note }),
            keepBoth: copyAsNew,
        });
    });
    return <Button title={t('files.copyTo', project)} {...action} />;
}

/** Copies a space's own file into a project. Where the project has it already, it can become the next version. */
export function CopySheet({ file, show, onClose }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const history = useAnswer(filesApi.history(file.id));
    const copies = history.answer?.copies;
    return (
        <Sheet title={t('files.copyToProject')} onClose={onClose}>
            <Caption>{t('files.copyHint')}</Caption>
            {copies ? (
                <ProjectChooser startId={copies[0]?.containerId}>
                    {(project) => <CopyButton {...{ file, copies, project, show, openScreen, onClose }} />}
                </ProjectChooser>
            ) : (
                <Awaiting query={history} />
            )}
        </Sheet>
    );
}
