import { useTranslation } from 'react-i18next';
import { EVERYONE } from '@tcb/domain/mentions';
import { canHover } from '../device/inputs';
import { Avatar } from './Avatar';
import { Row } from './Row';

/** The rows of a `useMentionPicker`. */
export function MentionSuggestions({ picker: { suggestions, chosen, pick }, onPicked }) {
    const { t } = useTranslation();
    return suggestions.map((person) => {
        const isEveryone = person.id === EVERYONE;
        return (
            <Row
                key={person.id}
                label={`@${person.displayName}`}
                start={<Avatar name={person.displayName} icon={isEveryone ? 'at-sign' : undefined} size={32} />}
                title={isEveryone ? t('common.mentionEveryone') : person.displayName}
                isSelected={canHover && person === chosen}
                onPress={() => {
                    pick(person);
                    onPicked?.();
                }}
            />
        );
    });
}
