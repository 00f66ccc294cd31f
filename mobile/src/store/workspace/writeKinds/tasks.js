export const taskKinds = {};
