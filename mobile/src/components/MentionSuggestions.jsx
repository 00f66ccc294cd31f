import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EVERYONE } from '@tcb/domain/mentions';
import { Avatar } from './Avatar';
import { Row } from './Row';

export function MentionSuggestions({ suggestions, onPick }) {
    const { t } = useTranslation();
    if (suggestions.length === 0) return null;
    return (
        <View>
            {suggestions.map((person) => {
                const isEveryone = person.id === EVERYONE;
                return (
                    <Row
                        key={person.id}
                        label={`@${person.displayName}`}
                        start={<Avatar name={person.displayName} icon={isEveryone ? 'at-sign' : undefined} size={32} />}
                        title={isEveryone ? t('common.mentionEveryone') : person.displayName}
                        onPress={() => onPick(person)}
                    />
                );
            })}
        </View>
    );
}
