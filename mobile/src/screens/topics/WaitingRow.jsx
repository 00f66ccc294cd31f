import { useLinkTo } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { ButtonPill } from '../../components/status/ButtonPill';
import { besidePill } from '../../components/status/besidePill';
import { Tappable } from '../../components/Tappable';
import { radii, space } from '../../constants/theme';
import { useMinute } from '../../hooks/useMinute';
import { dotted } from '../../utils/dotted';
import { roughDuration } from '../../utils/statusWords';

export function WaitingRow({ item: { title, text, link, pill, since } }) {
    const linkTo = useLinkTo();
    const time = roughDuration(useMinute() - Date.parse(since));
    return (
        <Tappable
            label={[title, pill?.label, dotted(text, time)].filter(Boolean).join(', ')}
            onPress={() => linkTo(link)}
            style={[besidePill.row, styles.row]}
        >
            <View style={besidePill.words}>
                <AppText variant="item" numberOfLines={2}>
                    {title}
                </AppText>
                <Caption numberOfLines={2}>{dotted(text, time)}</Caption>
            </View>
            <ButtonPill button={pill} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: { rowGap: space.xs, padding: space.md, borderRadius: radii.control },
});
