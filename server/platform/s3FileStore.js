import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
    DeleteObjectCommand,
    GetObjectCommand,
    HeadBucketCommand,
    PutObjectCommand,
    S3Client,
} from '@aws-sdk/client-s3';

async function throughScratchFile(source, use) {
    const folder = await mkdtemp(path.join(tmpdir(), 'tcb-file-'));
    try {
        const file = path.join(folder, 'bytes');
        await pipeline(source, createWriteStream(file));
        return await use(file);
    } finally {
        await rm(folder, { recursive: true, force: true });
    }
}

/** The interface of fileStore.js, on the S3-compatible bucket at `https://key:secret@host/bucket`. */
export async function createFileStore({ s3Url }) {
    // The SDK's version is pinned, so its warning about later versions does not apply.
    process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
    const url = new URL(s3Url);
    const Bucket = url.pathname.replaceAll('/', '');
    const s3 = new S3Client({
        endpoint: url.origin,
        region: url.searchParams.get('region') ?? 'us-east-1',
        credentials: {
            accessKeyId: decodeURIComponent(url.username),
            secretAccessKey: decodeURIComponent(url.password),
        },
        forcePathStyle: true,
        // Named, so that the SDK does not ask the machine's cloud metadata service which to use.
        defaultsMode: 'standard',
        requestChecksumCalculation: 'WHEN_REQUIRED',
        requestHandler: { httpAgent: { maxSockets: Infinity }, httpsAgent: { maxSockets: Infinity } },
    });
    await s3.send(new HeadBucketCommand({ Bucket })).catch((error) => {
        throw new Error(
            `S3_URL: the bucket "${Bucket}" did not answer (${error.code ?? error.$metadata?.httpStatusCode})`,
        );
    });

    async function read(Key, range) {
        const { Body } = await s3.send(
            new GetObjectCommand({ Bucket, Key, Range: range && `bytes=${range.start}-${range.end}` }),
        );
        return Body;
    }

    return {
        // A bucket must be told the length first, and an upload's is known only at its end.
        put: (Key, source) =>
            throughScratchFile(source, async (file) => {
                const { size } = await stat(file);
                await s3.send(
                    new PutObjectCommand({
                        Bucket,
                        Key,
                        ContentLength: size,
                        Body: size > 0 ? createReadStream(file) : '',
                    }),
                );
                return size;
            }),
        read,
        withLocalCopy: async (key, use) => throughScratchFile(await read(key), use),
        remove: (Key) => s3.send(new DeleteObjectCommand({ Bucket, Key })),
    };
}
