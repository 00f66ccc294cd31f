import { PixelRatio } from 'react-native';

/** How far text may grow in a control that cannot grow with it, such as a tab. */
export const TIGHT_TEXT_SCALE = 1.3;

/** The lines to allow text that is usually cut after `lines`. With the system's large text, few words fit on one. */
export const linesFor = (lines) => (PixelRatio.getFontScale() > TIGHT_TEXT_SCALE ? 2 * lines : lines);
