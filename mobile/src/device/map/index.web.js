export { Plan as MapSurface } from './Plan';

export const hasStreetMap = false;
