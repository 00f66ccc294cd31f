import { meetingsApi } from '../../api/meetings';
import { messagesApi } from '../../api/messages';
import { newId } from '../../device/ids';
import { openInBrowser } from '../../device/links';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../hooks/useWorkspace';

export function usePostAndOpen(threadId) {
    const { outbox } = useWorkspace();
    return async (meetingUrl) => {
        await outbox.add(messagesApi.send(newId(), threadId, { meetingUrl }));
        await openInBrowser(meetingUrl);
    };
}

/** The header's meeting button. With no linked room and no service, it calls `askForLink`. */
export function useStartMeeting(threadId, askForLink) {
    const { send } = useWorkspace();
    const postAndOpen = usePostAndOpen(threadId);
    return useAction(async () => {
        try {
            await postAndOpen((await send(meetingsApi.room(threadId))).data.meetingUrl);
        } catch (error) {
            if (error.code !== 'no_meeting_service') throw error;
            askForLink();
        }
    });
}
