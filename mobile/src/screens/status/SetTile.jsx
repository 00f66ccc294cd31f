import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setWarnings } from '@tcb/domain/status';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { chipRow } from '../../components/Chip';
import { RoundButton } from '../../components/RoundButton';
import { ButtonPill } from '../../components/status/ButtonPill';
import { space, tones } from '../../constants/theme';

export function SetTile({ set, onPress, onMore }) {
    const { t } = useTranslation();
    const withRules = set.buttons.filter((button) => button.hasRules).length;
    const [warning] = setWarnings(set);
    const iconOf = (button) => (button.id === set.startId && 'flag') || (button.isDone && 'check');
    return (
        <View>
            <Card onPress={onPress || undefined} label={t('status.editNamed', { name: set.name })}>
                <View style={styles.heading}>
                    <AppText variant="subheading" numberOfLines={1}>
                        {set.name}
                    </AppText>
                    <Caption>
                        {t('status.buttonCount', { count: set.buttons.length })} ·{' '}
                        {withRules > 0 ? t('status.withRules', { count: withRules }) : t('status.noRules')}
                    </Caption>
                </View>
                <View style={chipRow}>
                    {set.buttons.map((button) => (
                        <ButtonPill key={button.id} button={button} icon={iconOf(button)} />
                    ))}
                </View>
                {warning && (
                    <Caption color={tones.amber.ink}>
                        {t(`status.warning.${warning.kind}`, { label: warning.button?.label })}
                    </Caption>
                )}
            </Card>
            {onMore && (
                <RoundButton
                    look="quiet"
                    icon="more-vertical"
                    label={t('status.moreFor', { name: set.name })}
                    onPress={onMore}
                    style={styles.more}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { paddingRight: space.xxl },
    more: { position: 'absolute', top: space.sm, right: space.xs },
});
