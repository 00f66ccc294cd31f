import { t } from 'i18next';
import { formatNumber } from '@tcb/domain/numbers';

export const KIND_ICONS = { order: 'shopping-bag', application: 'file-text', inquiry: 'help-circle' };

export const SITE_ICONS = { web: 'globe', shop: 'shopping-bag', booking: 'calendar', education: 'book-open' };

/** `{ value, label }` for each of `values`, worded under `website.<group>`. */
export const optionsOf = (group, values) => values.map((value) => ({ value, label: t(`website.${group}.${value}`) }));

export const customerOf = (request) => request.customerName || request.email || t('website.noName');

export function amountOf({ amount, currency }) {
    if (amount === null) return null;
    // 49.5 is written 49.50, but nothing is rounded away.
    const figure = formatNumber(amount).replace(/\.\d$/, (cents) => `${cents}0`);
    return currency ? `${figure} ${currency}` : figure;
}
