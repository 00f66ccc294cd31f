export async function createOrganisation() {}
