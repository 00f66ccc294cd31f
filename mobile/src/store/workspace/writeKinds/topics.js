export const topicKinds = {};
