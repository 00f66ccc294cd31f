export async function createNotifications() {}
