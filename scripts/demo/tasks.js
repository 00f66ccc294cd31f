export async function seedTasks() {}
