export async function seedWebsite() {}
