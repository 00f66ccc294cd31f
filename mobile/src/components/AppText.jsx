import { Text } from 'react-native';
import { colors } from '../constants/theme';
import { textStyles } from '../constants/typography';

export function AppText({ variant = 'body', color = colors.text, isCentered, style, ...props }) {
    return <Text style={[textStyles[variant], { color }, isCentered && { textAlign: 'center' }, style]} {...props} />;
}

export const Caption = (props) => <AppText variant="caption" color={colors.muted} {...props} />;
