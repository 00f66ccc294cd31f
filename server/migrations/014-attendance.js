export async function createAttendance() {}
