export async function seedStatus() {}
