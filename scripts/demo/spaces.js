export async function seedSpaces() {}
