import { t } from 'i18next';
import { ApiError } from '../../api/ApiError';
import { createCore, essentialsOf } from './core';
import { kindOf } from './writeKinds';

const NEWS = ['ready', 'access', 'changes'];

function nothing() {}

/**
 * A workspace as the server gives one space to one guest. It stores nothing on the device and has no socket:
 * it catches up whenever `host`, the workspace of the staff member who is looking, hears of a change.
 */
export function openPreview(host, { spaceId, guestId }, onGuestGone) {
    const { serverUrl, userId, workspaceId } = host;
    const lifetime = new AbortController();
    const identity = {
        serverUrl,
        userId,
        workspaceId,
        memberId: guestId,
        isGuest: true,
        viewAs: `${spaceId}.${guestId}`,
    };
    const preview = createCore(identity, lifetime.signal, onGuestGone);
    const { store } = preview;

    preview.savedCache = { saveNow: nothing };
    preview.drafts = {
        set: (placeId, draft) =>
            store.setState({ drafts: { ...store.getState().drafts, [placeId]: draft || undefined } }),
    };
    preview.outbox = {
        async add(call) {
            if (kindOf(call).isBookkeeping) return;
            throw new ApiError({ status: 403, code: 'forbidden', message: t('spaces.previewIsReadOnly') });
        },
    };
    preview.connection = {
        tryNow: host.connection.tryNow,
        now: host.connection.now,
        send: nothing,
        listen: () => nothing,
    };
    preview.close = () => lifetime.abort();

    const followConnection = ({ connection }) =>
        connection === store.getState().connection || store.setState({ connection });
    const catchUp = () => preview.sync.catchUp().catch((error) => error.isRefusal && onGuestGone());
    followConnection(host.store.getState());
    preview.onClose(host.store.subscribe(followConnection));
    preview.onClose(host.connection.listen(({ type }) => NEWS.includes(type) && catchUp()));
    for (const query of essentialsOf(identity)) preview.queries.watch(query);
    return preview;
}
