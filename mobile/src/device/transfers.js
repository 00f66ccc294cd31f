import axios from 'axios';
import { File, UploadType } from 'expo-file-system';

// The system moves the bytes, as an axios adapter, so that tokens and errors work as for any call.

function headersOf(config) {
    const { 'Content-Type': setByTheSystem, ...headers } = config.headers.toJSON(true);
    return headers;
}

function settle(config, { status, headers = {}, body }) {
    const lowerCase = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
    const response = { config, status, data: body, headers: Object.fromEntries(lowerCase) };
    if (status >= 300) throw Object.assign(new Error(`Status ${status}`), { config, response });
    return response;
}

/** The axios options that send `fields` and then the file, as a multipart form. */
export const uploadTransfer = ({ uri }, { mime, fields, onProgress }) => ({
    async adapter(config) {
        const result = await new File(uri).upload(axios.getUri(config), {
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            mimeType: mime,
            parameters: fields,
            headers: headersOf(config),
            signal: config.signal,
            onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        });
        return settle(config, result);
    },
});

/** The axios options that save the answer to `file`. */
export const downloadTransfer = (file, onProgress) => ({
    async adapter(config) {
        try {
            await File.downloadFileAsync(axios.getUri(config), file, {
                idempotent: true,
                headers: headersOf(config),
                signal: config.signal,
                onProgress: ({ bytesWritten, totalBytes }) =>
                    onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
            });
            return settle(config, { status: 200 });
        } catch (error) {
            // The library keeps a refusal's body to itself, and names the status only in its message.
            const [, status] = error.message.match(/has status:? (\d{3})/) ?? [];
            if (!status) throw error;
            return settle(config, { status: Number(status) });
        }
    },
});
