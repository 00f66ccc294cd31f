import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ATTENDANCE } from '@tcb/domain/attendance';
import { newPlaceSchema } from '@tcb/domain/schemas/attendance';
import { attendanceApi } from '../../../api/attendance';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/forms/FormSheet';
import { PeopleField } from '../../../components/forms/PeopleField';
import { TextField } from '../../../components/forms/TextField';
import { newId } from '../../../device/ids';
import { useAction } from '../../../hooks/useAction';
import { useColleagues } from '../../../hooks/useMembers';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { changedFields } from '../../../utils/changedFields';
import { memberChanges } from '../../../utils/people';
import { SpotFields } from './SpotFields';

const blankPlace = () => ({ id: newId(), name: '', radiusM: ATTENDANCE.radiusM.usual, assignedMemberIds: [] });

/** Edits `place`, or creates one. With `addsMe`, I start out among its members. */
export function PlaceSheet({ place, addsMe, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const [before] = useState(() => place ?? blankPlace());
    const { id, name, lat = '', lng = '', radiusM, assignedMemberIds } = before;
    const typed = {
        name,
        lat: String(lat),
        lng: String(lng),
        radiusM: String(radiusM),
        assignedMemberIds: addsMe ? [...new Set([...assignedMemberIds, memberId])] : assignedMemberIds,
    };

    const form = useSchemaForm(newPlaceSchema, typed, async (fields) => {
        const { assignedMemberIds: chosen, ...rest } = fields;
        const changes = { ...changedFields(before, rest), ...memberChanges(assignedMemberIds, chosen) };
        await perform(place ? attendanceApi.editPlace(id, changes) : attendanceApi.createPlace({ id, ...fields }));
        onClose();
    });

    const remove = useAction(() => perform(attendanceApi.removePlace(id)).then(onClose), {
        title: t('attendance.places.deleteTitle', { name }),
        message: t('attendance.places.deleteNote'),
        action: t('attendance.places.delete'),
        isDestructive: true,
    });

    return (
        <FormSheet
            title={t(place ? 'attendance.places.edit' : 'attendance.places.new')}
            form={form}
            footer={place && <Button look="danger" title={t('attendance.places.delete')} {...remove} />}
            onClose={onClose}
        >
            <TextField name="name" label={t('common.name')} />
            <SpotFields form={form} />
            <PeopleField name="assignedMemberIds" label={t('attendance.places.members')} people={useColleagues()} />
        </FormSheet>
    );
}
