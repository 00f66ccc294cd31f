import { t } from 'i18next';
import { NO_RULES, STATUS_COLORS } from '@tcb/domain/status';
import { newId } from '../../../device/ids';

// Buttons get their ids here, so that they can name each other before they are saved.

export function draftButton(buttons, fields) {
    const colors = Object.values(STATUS_COLORS);
    const color = colors.find((each) => !buttons.some((button) => button.color === each)) ?? colors[0];
    return { id: newId(), label: '', color, isDone: false, guestLabel: null, ...NO_RULES, ...fields };
}

export const firstButtons = () => [
    draftButton([], { label: t('status.firstOpen'), color: STATUS_COLORS.blue }),
    draftButton([], { label: t('status.firstDone'), color: STATUS_COLORS.green, isDone: true }),
];

export function duplicateOf({ name, startId, buttons }) {
    const ids = Object.fromEntries(buttons.map((button) => [button.id, newId()]));
    return {
        name: t('status.copyName', { name }),
        startId: ids[startId],
        buttons: buttons.map((button) => ({
            ...button,
            id: ids[button.id],
            nextIds: button.nextIds?.map((id) => ids[id]) ?? null,
        })),
    };
}

export function placedAt(buttons, button, index) {
    const others = buttons.filter(({ id }) => id !== button.id);
    return [...others.slice(0, index), button, ...others.slice(index)];
}

export const without = (buttons, goneId) =>
    buttons
        .filter(({ id }) => id !== goneId)
        .map((button) => ({ ...button, nextIds: button.nextIds?.filter((id) => id !== goneId) ?? null }));
