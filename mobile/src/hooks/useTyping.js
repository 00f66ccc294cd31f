import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from './useWorkspace';

const ANNOUNCE_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

/** The ids of the others who are typing in a thread. */
export function useTypists(threadId) {
    const { connection, memberId: myId } = useWorkspace();
    const [typistIds, setTypistIds] = useState([]);

    useEffect(() => {
        const timers = new Map();
        function stop(id) {
            clearTimeout(timers.get(id));
            if (timers.delete(id)) setTypistIds([...timers.keys()]);
        }
        const stopListening = connection.listen(({ type, message, memberId, ...frame }) => {
            if (type === 'message.new' && message.threadId === threadId) stop(message.senderId);
            if (type !== 'typing' || frame.threadId !== threadId || memberId === myId) return;
            clearTimeout(timers.get(memberId));
            timers.set(memberId, setTimeout(stop, SHOWN_FOR_MS, memberId));
            setTypistIds([...timers.keys()]);
        });
        return () => {
            stopListening();
            timers.forEach((timer) => clearTimeout(timer));
        };
    }, [connection, threadId, myId]);

    return typistIds;
}

/** A function to call with the text on each key press. */
export function useAnnounceTyping(threadId) {
    const { connection } = useWorkspace();
    const announcedAt = useRef(0);
    return (text) => {
        if (!text) announcedAt.current = 0;
        if (!text || Date.now() - announcedAt.current < ANNOUNCE_EVERY_MS) return;
        announcedAt.current = Date.now();
        connection.send({ type: 'typing', threadId });
    };
}
