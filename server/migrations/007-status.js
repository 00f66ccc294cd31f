export async function createStatus() {}
