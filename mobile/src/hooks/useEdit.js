import { useState } from 'react';
import { editsApi } from '../api/edits';
import { changedFields } from '../utils/changedFields';
import { useWorkspace } from './useWorkspace';

/** `seen` is a task or topic as its editor found it. `save` queues what differs from that, so it works offline. */
export function useEdit(type, item) {
    const { outbox } = useWorkspace();
    const [seen] = useState(item);

    async function save(fields, tray) {
        const changes = { ...changedFields(seen, fields), ...(tray?.isChanged && { attachments: await tray.queue() }) };
        if (Object.keys(changes).length > 0) await outbox.add(editsApi.edit(type, seen, changes));
    }
    return { seen, save };
}
