import { useRef } from 'react';
import { View } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import { signatureSizes } from '../constants/signature';
import { colors } from '../constants/theme';

// The library's page brings a frame and buttons of its own.
const BARE_PAD = `
    .m-signature-pad { border: 0; box-shadow: none; }
    .m-signature-pad--body { top: 0; bottom: 0; height: 100%; border: 0; }
    .m-signature-pad--body canvas { box-shadow: none; }
    .m-signature-pad--footer { display: none; }`;

const strokesOf = (json) => JSON.parse(json).map(({ points }) => points.map(({ x, y }) => [x, y]));

/** A surface to sign on. After each stroke, `onChange` gets all of them, as lists of `[x, y]`. */
export function SignaturePad({ label, onChange }) {
    const canvas = useRef(null);
    return (
        <View style={{ height: signatureSizes.pad }}>
            <SignatureCanvas
                ref={canvas}
                webStyle={BARE_PAD}
                penColor={colors.text}
                minDistance={2}
                nestedScrollEnabled
                webviewProps={{ accessibilityLabel: label }}
                onEnd={() => canvas.current?.getData()}
                onGetData={(json) => onChange(strokesOf(json))}
            />
        </View>
    );
}
