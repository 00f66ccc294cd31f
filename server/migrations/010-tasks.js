export async function createTasks() {}
