import Feather from '@expo/vector-icons/Feather';
import { colors } from '../constants/theme';

/** A Feather icon. It is decoration: the control around it carries the label. */
export function Glyph({ name, size = 20, color = colors.primary, style }) {
    return <Feather name={name} size={size} color={color} style={style} aria-hidden />;
}
