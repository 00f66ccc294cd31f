import { t } from 'i18next';
import { create } from 'zustand';
import { ApiError } from '../../api/ApiError';
import { TIMEOUT_MS } from '../../api/http';

/** By id, each transfer under way: `{ progress, cancel }`, with `progress` from 0 to 1. */
export const useTransfers = create(() => ({}));

export const cancellation = () => new ApiError({ status: 400, code: 'cancelled', message: t('files.cancelled') });

/**
 * Runs `move(signal, onProgress)`, which may take as long as it keeps moving. It fails like an
 * unanswered call after 15 s without progress, and like a refused one if it is cancelled.
 */
export async function runTransfer(workspace, id, move) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let isCancelled = false;
    let stall;

    function cancel() {
        isCancelled = true;
        abort();
    }

    function onProgress(progress) {
        if (controller.signal.aborted) return;
        clearTimeout(stall);
        stall = setTimeout(abort, TIMEOUT_MS);
        if (id) useTransfers.setState({ [id]: { progress, cancel } });
    }

    workspace.signal.addEventListener('abort', abort);
    if (workspace.signal.aborted) abort();
    onProgress(0);
    try {
        return await move(controller.signal, onProgress);
    } catch (error) {
        throw isCancelled ? cancellation() : error;
    } finally {
        // So that late progress is ignored.
        abort();
        clearTimeout(stall);
        workspace.signal.removeEventListener('abort', abort);
        if (id) useTransfers.setState(({ [id]: ended, ...others }) => others, true);
    }
}

/** What a status means where our server's own words are missing: from a proxy, or from the system's downloader. */
const CODES = { 401: 'not_signed_in', 404: 'not_found', 413: 'too_large' };

function readAnswer(body, headers, status) {
    if (typeof body === 'string' && /json/.test(headers['content-type'])) return JSON.parse(body);
    const code = CODES[status];
    return code ? { error: { code, message: t(`files.errors.${code}`) } } : body;
}

/** The options of a call that `runTransfer` times. */
export const untimed = (options) => ({ timeout: 0, transformResponse: readAnswer, ...options });
