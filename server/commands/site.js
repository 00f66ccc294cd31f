export function addSiteCommand() {}
