import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { splitFileName } from '@tcb/domain/files';
import { fileEditSchema, folderEditSchema } from '@tcb/domain/schemas/files';
import { filesApi, foldersApi } from '../../../api/files';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { newId } from '../../../device/ids';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';

function NameSheet({ schema, name, callFor, onClose, ...sheet }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const form = useSchemaForm(schema, { name }, (values) => perform(callFor(values.name)).then(onClose));
    return (
        <FormSheet form={form} onClose={onClose} {...sheet}>
            <TextField name="name" label={t('common.name')} isLast />
        </FormSheet>
    );
}

export function NewFolderSheet({ library, folder, onClose }) {
    const { t } = useTranslation();
    const [id] = useState(newId);
    return (
        <NameSheet
            title={t('files.newFolder')}
            action={t('files.createFolder')}
            schema={folderEditSchema}
            name=""
            callFor={(name) => foldersApi.create({ id, ...library.container, parentId: folder?.id, name })}
            onClose={onClose}
        />
    );
}

export function RenameSheet({ entry, isFolder, onClose }) {
    const { t } = useTranslation();
    const [, extension] = splitFileName(entry.name);
    // A file without its extension opens nowhere, and few who delete it mean to.
    const withExtension = (name) => (/\.[a-z]\w*$/i.test(name) || name.endsWith(extension) ? name : name + extension);
    return (
        <NameSheet
            title={t('files.rename')}
            schema={isFolder ? folderEditSchema : fileEditSchema}
            name={entry.name}
            callFor={(name) =>
                isFolder ? foldersApi.edit(entry.id, { name }) : filesApi.edit(entry.id, { name: withExtension(name) })
            }
            onClose={onClose}
        />
    );
}
