import { colors } from '../constants/theme';
import { useOpenScreen } from '../hooks/useLayout';
import { Glyph } from './Glyph';
import { Row } from './Row';

/** A `Row` that leads on: to the `screen` of that name, or wherever `onPress` goes. */
export function LinkRow({ screen, ...props }) {
    const openScreen = useOpenScreen();
    return (
        <Row
            lines={2}
            end={<Glyph name="chevron-right" color={colors.muted} />}
            onPress={() => openScreen(screen)}
            {...props}
        />
    );
}
