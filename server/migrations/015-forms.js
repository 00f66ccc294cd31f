export async function createForms() {}
