export async function createCalendar() {}
