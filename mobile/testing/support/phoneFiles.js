import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** The phone's files, by uri, with folders ending in a slash. It is global so that it outlives a relaunch. */
export const phoneFiles = (global.phoneFiles ??= new Map());

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');

async function exchange(url, options, body) {
    const request = http.request(url, options);
    const [response] = await once(request.end(body), 'response');
    return { status: response.statusCode, headers: response.headers, bytes: await buffer(response) };
}

class Entry {
    get exists() {
        return phoneFiles.has(this.uri);
    }

    get name() {
        return this.uri.split('/').filter(Boolean).at(-1);
    }
}

class Directory extends Entry {
    constructor(...parts) {
        super();
        this.uri = `${join(parts)}/`;
    }

    static pickDirectoryAsync = async () => new Directory('content://saved');

    get exists() {
        return this.#inside().length > 0;
    }

    #inside = () => [...phoneFiles.keys()].filter((uri) => uri.startsWith(this.uri));

    create = () => void phoneFiles.set(this.uri, null);

    delete = () => this.#inside().forEach((uri) => phoneFiles.delete(uri));
    list = () => this.#inside().flatMap((uri) => (uri.endsWith('/') ? [] : new File(uri)));
}

class File extends Entry {
    constructor(...parts) {
        super();
        this.uri = join(parts);
        this.contentUri = this.uri.replace('file:', 'content:');
    }

    static async downloadFileAsync(url, file, { headers, signal }) {
        const { status, bytes } = await exchange(url, { headers, signal });
        if (status >= 300) throw new Error(`Unable to download a file: response has status: ${status}`);
        phoneFiles.set(file.uri, bytes);
    }

    get size() {
        return phoneFiles.get(this.uri).length;
    }

    delete = () => void phoneFiles.delete(this.uri);

    async copy(destination, { overwrite } = {}) {
        const target = destination instanceof Directory ? new File(destination, this.name) : destination;
        if (!this.exists || (target.exists && !overwrite)) throw new Error(`Cannot copy ${this.uri} to ${target.uri}`);
        phoneFiles.set(target.uri, phoneFiles.get(this.uri));
    }

    async move(destination, options) {
        await this.copy(destination, options);
        this.delete();
        this.uri = destination.uri;
    }

    /** As both phones do it: the fields first, then the file under its name on disk. */
    async upload(url, { parameters, fieldName, mimeType, headers, signal, onProgress }) {
        const head = (name) => `--edge\r\nContent-Disposition: form-data; name="${name}"`;
        const parts = [
            ...Object.entries(parameters).map(([name, value]) => `${head(name)}\r\n\r\n${value}\r\n`),
            `${head(fieldName)}; filename="${this.name}"\r\nContent-Type: ${mimeType}\r\n\r\n`,
            phoneFiles.get(this.uri),
            '\r\n--edge--\r\n',
        ];
        const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
        onProgress({ bytesSent: body.length / 2, totalBytes: body.length });
        const form = { ...headers, 'Content-Type': 'multipart/form-data; boundary=edge' };
        const { bytes, ...answer } = await exchange(url, { method: 'POST', headers: form, signal }, body);
        return { ...answer, body: String(bytes) };
    }
}

export const fileSystem = {
    Directory,
    File,
    Paths: { cache: new Directory('file:///cache'), document: new Directory('file:///documents') },
    UploadType: { MULTIPART: 1 },
};

/** Leaves a file where a picker would, and returns its uri. */
export function pickerCopy(bytes) {
    const uri = `file:///cache/DocumentPicker/${phoneFiles.size}-${Math.random()}`;
    phoneFiles.set(uri, Buffer.from(bytes));
    return uri;
}

/** It decodes nothing: every photo is 4000 by 3000, and is saved with the bytes that it had. */
export const imageManipulator = {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
        manipulate(uri) {
            let size = { width: 4000, height: 3000 };
            const saveAsync = async () => ({ uri: pickerCopy(phoneFiles.get(uri)), ...size });
            const context = {
                resize(next) {
                    size = next;
                    return context;
                },
                renderAsync: async () => ({ ...size, saveAsync, release() {} }),
                release() {},
            };
            return context;
        },
    },
};
