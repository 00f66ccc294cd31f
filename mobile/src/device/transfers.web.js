export function uploadTransfer({ blob }, { fields, onProgress }) {
    const data = new FormData();
    for (const [name, value] of Object.entries(fields)) data.append(name, value);
    data.append('file', blob, 'file');
    return { data, onUploadProgress: ({ progress }) => onProgress(progress ?? 0) };
}
