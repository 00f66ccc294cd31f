import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, where the pickers leave their files and which the system may empty.
const folder = () => new Directory(Paths.document, 'unsent');

/** Copies of picked files, by id, that outlive a restart. */
export const keptFiles = {
    async keep(id, { uri }) {
        folder().create({ idempotent: true });
        await new File(uri).copy(new File(folder(), id), { overwrite: true });
    },

    /** Resolves with what `uploadTransfer` takes, which has a `uri` to show, or with null. */
    async read(id) {
        const file = new File(folder(), id);
        return file.exists ? { uri: file.uri } : null;
    },

    async remove(id) {
        const file = new File(folder(), id);
        if (file.exists) file.delete();
    },

    ids: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
};
