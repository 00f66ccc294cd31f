export const statusKinds = {};
