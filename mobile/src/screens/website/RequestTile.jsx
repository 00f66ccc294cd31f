import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { space, tones } from '../../constants/theme';
import { useOpenBeside, useOpenScreen } from '../../hooks/useLayout';
import { briefTime } from '../../utils/dates';
import { amountOf, customerOf, KIND_ICONS } from './wording';

const TONES = { new: tones.blue, in_progress: tones.amber, done: tones.green, cancelled: tones.grey };

/** In a list the name is cut to one line, unless it `isWhole`. */
export function RequestHeading({ request, detail, isWhole }) {
    const { t } = useTranslation();
    return (
        <View style={styles.line}>
            <Avatar icon={KIND_ICONS[request.kind]} tone={tones.teal} size={36} />
            <View style={styles.fill}>
                <AppText variant="strong" selectable={isWhole} numberOfLines={isWhole ? undefined : 1}>
                    {customerOf(request)}
                </AppText>
                <Caption numberOfLines={1}>{detail}</Caption>
            </View>
            <Pill label={t(`website.states.${request.state}`)} tone={TONES[request.state]} />
        </View>
    );
}

export function RequestTile({ request }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const { id, kind, state, summary, receivedAt } = request;
    const kindName = t(`website.kinds.${kind}`);
    return (
        <Card
            label={[customerOf(request), kindName, t(`website.states.${state}`)].join(', ')}
            isSelected={useOpenBeside()?.id === id}
            onPress={() => openScreen('SiteRequest', { id })}
        >
            <RequestHeading request={request} detail={`${kindName} · ${briefTime(receivedAt)}`} />
            <View style={styles.line}>
                <AppText numberOfLines={1} style={styles.fill}>
                    {summary.slice(0, 200).replace(/\s*\n\s*/g, ' · ')}
                </AppText>
                <AppText variant="strong">{amountOf(request)}</AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    fill: { flex: 1 },
});
