export async function createWebsite() {}
