import { Pressable, StyleSheet } from 'react-native';

export function Tappable({ style, role = 'button', label, disabled, ...props }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.5 },
});
