export async function createFiles() {}
