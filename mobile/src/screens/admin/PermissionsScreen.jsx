import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_PERMISSIONS, RESOURCES, RIGHTS } from '@tcb/domain/access';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PageScroll } from '../../components/Page';
import { Tappable } from '../../components/Tappable';
import { radii, sizes, space, tones } from '../../constants/theme';
import { useViewer } from '../../hooks/useViewer';
import { AdminPage } from './AdminPage';
import { PermissionSheet } from './PermissionSheet';

function Cell({ resource, right, level, onChoose }) {
    const { t } = useTranslation();
    const { ground, ink } = level === DEFAULT_PERMISSIONS[resource][right] ? tones.grey : tones.blue;
    const name = `${t(`admin.resources.${resource}`)}: ${t(`admin.rights.${right}`)}`;
    return (
        <Tappable
            label={t('admin.cell', { name, level })}
            onPress={() => onChoose({ resource, right, level, name })}
            style={[styles.column, styles.cell, { backgroundColor: ground }]}
        >
            <AppText variant="strong" color={ink}>
                {level}
            </AppText>
        </Tappable>
    );
}

export function PermissionsScreen() {
    const { t } = useTranslation();
    const permissions = useViewer()?.permissions;
    const [chosen, setChosen] = useState(null);
    return (
        <AdminPage title={t('admin.links.Permissions.title')}>
            <PageScroll>
                <AppText>{t('admin.matrixHow')}</AppText>
                <Card>
                    <View aria-hidden style={styles.row}>
                        <View style={styles.resource} />
                        {RIGHTS.map((right) => (
                            <Caption
                                key={right}
                                isCentered
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                style={styles.column}
                            >
                                {t(`admin.rights.${right}`)}
                            </Caption>
                        ))}
                    </View>
                    {RESOURCES.map((resource) => (
                        <View key={resource} style={styles.row}>
                            <AppText variant="item" style={styles.resource}>
                                {t(`admin.resources.${resource}`)}
                            </AppText>
                            {RIGHTS.map((right) => (
                                <Cell
                                    key={right}
                                    resource={resource}
                                    right={right}
                                    level={permissions?.[resource][right]}
                                    onChoose={setChosen}
                                />
                            ))}
                        </View>
                    ))}
                </Card>
                <Caption>{t('admin.matrixNotes')}</Caption>
            </PageScroll>
            {chosen && <PermissionSheet cell={chosen} onClose={() => setChosen(null)} />}
        </AdminPage>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    resource: { flex: 3 },
    column: { flex: 2, minWidth: sizes.touch },
    cell: { minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
