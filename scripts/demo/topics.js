export async function seedTopics() {}
