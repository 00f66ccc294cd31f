export async function createFileStore() {}
