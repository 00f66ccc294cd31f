import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { outlineOf } from '@tcb/domain/signatures';
import { AppText, Caption } from '../../../components/AppText';
import { signatureSizes } from '../../../constants/signature';
import { colors } from '../../../constants/theme';

const { pen, shown } = signatureSizes;

function TypedName({ name }) {
    const { t } = useTranslation();
    return (
        <View accessible>
            <AppText variant="heading">{name}</AppText>
            <Caption>{t('forms.signedByTyping')}</Caption>
        </View>
    );
}

export function Signature({ signature, label }) {
    if (signature.typedName) return <TypedName name={signature.typedName} />;
    const { width, height, path } = outlineOf(signature);
    // At least as tall as it is shown, so that a small signature is not blown up.
    const box = [-pen, -pen, width + 2 * pen, Math.max(height + 2 * pen, shown)];
    return (
        <View accessible role="img" aria-label={label}>
            <Svg width="100%" height={shown} viewBox={box.join(' ')} preserveAspectRatio="xMinYMid meet">
                <Path
                    d={path}
                    fill="none"
                    stroke={colors.text}
                    strokeWidth={pen}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    );
}
