export async function seedOrganisation() {}
