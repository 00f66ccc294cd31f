export async function seedForms() {}
