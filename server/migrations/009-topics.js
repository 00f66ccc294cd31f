export async function createTopics() {}
