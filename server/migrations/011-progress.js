export async function createProgress() {}
