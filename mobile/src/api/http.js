import { create } from 'axios';
import { ApiError } from './ApiError';

export const TIMEOUT_MS = 15_000;

export const http = create({ timeout: TIMEOUT_MS });

const positionOf = (response) => Number(response.headers['x-feed-position']);

let session;

/** The store hands over `serverUrl()`, `accessToken()` and `renewAccessToken(rejectedToken)`. */
export function connectSession(callbacks) {
    session = callbacks;
}

http.interceptors.request.use(async (config) => {
    config.baseURL ??= `${session.serverUrl()}/api`;
    if (!config.isPublic) {
        config.accessToken = await session.accessToken();
        config.headers.Authorization = `Bearer ${config.accessToken}`;
    }
    return config;
});

http.interceptors.response.use(undefined, async (error) => {
    if (error instanceof ApiError) throw error;
    const { response, config } = error;
    // A proxy's or a hotspot's error page says nothing about the call.
    if (!response?.data?.error?.code) throw new ApiError();
    if (response.status === 401 && !config.isPublic && !config.isRetry) {
        await session.renewAccessToken(config.accessToken);
        return http.request({ ...config, isRetry: true });
    }
    const { status, data, headers } = response;
    const retryAfter = Number(headers['retry-after']);
    throw new ApiError({ ...data.error, status, current: data.current, retryAfter, at: positionOf(response) });
});

/**
 * Makes a call that one of the other files in this folder describes. Resolves with the answer's `data`
 * and, within a workspace, with `at`: the feed position that the answer is at least as new as.
 */
export async function send(
    { method = 'GET', path, params, body, key, headers, ...options },
    { workspaceId, viewAs, signal } = {},
) {
    const response = await http.request({
        method,
        url: path,
        params,
        data: body ?? (method === 'GET' ? undefined : {}),
        headers: { ...headers, 'X-Workspace-Id': workspaceId, 'X-View-As': viewAs, 'Idempotency-Key': key },
        signal,
        isPublic: options.isPublic,
        baseURL: options.baseURL,
        ...options.transfer,
    });
    const at = positionOf(response);
    if (workspaceId && Number.isNaN(at)) throw new ApiError();
    return { data: response.status === 204 ? null : response.data, at };
}
