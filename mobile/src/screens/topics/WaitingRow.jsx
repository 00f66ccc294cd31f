import { useLinkTo } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { ButtonPill } from '../../components/status/ButtonPill';
import { useMinute } from '../../hooks/useMinute';
import { roughDuration } from '../../utils/statusWords';
import { dotted } from './wording';

export function WaitingRow({ item: { title, text, link, pill, since } }) {
    const linkTo = useLinkTo();
    const detail = dotted(text, roughDuration(useMinute() - Date.parse(since)));
    return (
        <Row
            label={[title, pill?.label, detail].filter(Boolean).join(', ')}
            title={title}
            detail={detail}
            end={<ButtonPill button={pill} style={styles.pill} />}
            onPress={() => linkTo(link)}
        />
    );
}

const styles = StyleSheet.create({
    pill: { maxWidth: '50%' },
});
