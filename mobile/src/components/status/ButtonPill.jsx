import { statusTone } from '../../utils/statusTone';
import { Pill } from '../Pill';

/** Anything with a `label` and a `color`, as a pill. */
export const ButtonPill = ({ button, ...props }) =>
    button ? <Pill label={button.label} tone={statusTone(button.color)} {...props} /> : null;
