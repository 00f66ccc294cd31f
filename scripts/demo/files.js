export async function seedFiles() {}
