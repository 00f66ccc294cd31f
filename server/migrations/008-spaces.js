export async function createSpaces() {}
