export async function seedAttendance() {}
