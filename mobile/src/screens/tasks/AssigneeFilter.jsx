import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Chip, chipRow } from '../../components/Chip';
import { ChoiceChips } from '../../components/ChoiceChips';
import { MenuSheet } from '../../components/MenuSheet';
import { useMemberName } from '../../hooks/useMembers';
import { useRecords } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { byName } from '../../utils/people';

const NOBODY = 'nobody';

/** Whether a task passes the filter's `value`. */
export const isFor =
    (value) =>
    ({ assigneeIds }) =>
        !value || (value === NOBODY ? assigneeIds.length === 0 : assigneeIds.includes(value));

function AssigneeMenu({ tasks, onChange, onClose }) {
    const { t } = useTranslation();
    const ids = useMemo(() => [...new Set(tasks.flatMap((task) => task.assigneeIds))], [tasks]);
    const itemOf = (id, title, avatar) => ({
        key: id,
        start: <Avatar {...avatar} size={36} />,
        title,
        detail: t('tasks.count', { count: tasks.filter(isFor(id)).length }),
        onPress: () => onChange(id),
    });
    const items = [
        tasks.some(isFor(NOBODY)) && itemOf(NOBODY, t('tasks.nobody'), { icon: 'user' }),
        ...[...useRecords('member', ids)].sort(byName).map(({ id, displayName: name }) => itemOf(id, name, { name })),
    ];
    return <MenuSheet title={t('tasks.assignee')} items={items} onClose={onClose} />;
}

/** `value` is a member's id, 'nobody', or null for everyone. */
export function AssigneeFilter({ tasks, value, onChange }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const [isChoosing, setIsChoosing] = useState(false);
    const chosenName = useMemberName([memberId, NOBODY].includes(value) ? null : value);
    const otherName = value === NOBODY ? t('tasks.nobody') : chosenName;
    return (
        <View style={chipRow}>
            <ChoiceChips
                label={t('tasks.whose')}
                options={[
                    { value: null, label: t('tasks.everyone') },
                    { value: memberId, label: t('tasks.mine') },
                ]}
                value={value}
                onChange={onChange}
            />
            {tasks.some((task) => task.assigneeIds.length > 0) && (
                <Chip
                    title={otherName || t('tasks.assignee')}
                    endIcon="chevron-down"
                    isOn={Boolean(otherName)}
                    onPress={() => setIsChoosing(true)}
                />
            )}
            {isChoosing && <AssigneeMenu tasks={tasks} onChange={onChange} onClose={() => setIsChoosing(false)} />}
        </View>
    );
}
