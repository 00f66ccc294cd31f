import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { Avatar } from '../../components/Avatar';
import { Glyph } from '../../components/Glyph';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { colors, space } from '../../constants/theme';
import { useActiveMembers } from '../../hooks/useMembers';
import { useUnits } from '../../hooks/useOrganisation';
import { AdminPage } from './AdminPage';
import { UnitMenu } from './UnitMenu';
import { UnitSheet } from './UnitSheet';

const ICONS = { department: 'git-merge', rank: 'award' };

function useHeadcounts(type) {
    const members = useActiveMembers();
    return useMemo(() => {
        const counts = new Map();
        for (const { [`${type}Id`]: id } of members) counts.set(id, (counts.get(id) ?? 0) + 1);
        return counts;
    }, [members, type]);
}

function UnitsScreen({ type }) {
    const { t } = useTranslation();
    const units = useUnits(type);
    const headcounts = useHeadcounts(type);
    const [chosen, setChosen] = useState(null);
    const [edited, setEdited] = useState(null);
    const words = (key) => t(`admin.${type}.${key}`);
    return (
        <AdminPage title={words('title')}>
            <QueryList
                hasAddButton
                list={units}
                renderRow={(unit) => (
                    <View style={{ marginLeft: unit.depth * space.lg }}>
                        <Row
                            start={<Avatar icon={unit.depth > 0 ? 'corner-down-right' : ICONS[type]} size={36} />}
                            title={unit.name}
                            detail={t('common.members', { count: headcounts.get(unit.id) ?? 0 })}
                            end={<Glyph name="more-vertical" color={colors.muted} />}
                            onPress={() => setChosen(unit)}
                        />
                    </View>
                )}
                empty={
                    <Prompt
                        icon={ICONS[type]}
                        title={words('none')}
                        message={words('why')}
                        action={words('new')}
                        onAction={() => setEdited({})}
                    />
                }
            />
            {units.items.length > 0 && <AddButton label={words('new')} onPress={() => setEdited({})} />}
            {chosen && <UnitMenu type={type} unit={chosen} onEdit={setEdited} onClose={() => setChosen(null)} />}
            {edited && <UnitSheet type={type} unit={edited} onClose={() => setEdited(null)} />}
        </AdminPage>
    );
}

export const DepartmentsScreen = () => <UnitsScreen type="department" />;

export const RanksScreen = () => <UnitsScreen type="rank" />;
