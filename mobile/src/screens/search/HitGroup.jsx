import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HITS_PER_TYPE } from '@tcb/domain/search';
import { Caption } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { HitRow } from './HitRow';

const SHOWN_AT_FIRST = 5;

export function HitGroup({ group, records, query, onOpen }) {
    const { t } = useTranslation();
    const [isUnfolded, setIsUnfolded] = useState(false);
    const shown = isUnfolded ? records : records.slice(0, SHOWN_AT_FIRST);
    const isCapped = records.length === HITS_PER_TYPE;
    return (
        <Section
            title={`${t(`search.groups.${group}`)} · ${records.length}${isCapped ? '+' : ''}`}
            onAction={shown.length < records.length ? () => setIsUnfolded(true) : undefined}
        >
            <RowCard>
                {shown.map((record) => (
                    <HitRow
                        key={record.id}
                        group={group}
                        record={record}
                        query={query}
                        onPress={() => onOpen(record)}
                    />
                ))}
            </RowCard>
            {isUnfolded && isCapped && <Caption isCentered>{t('search.capped', { count: HITS_PER_TYPE })}</Caption>}
        </Section>
    );
}
