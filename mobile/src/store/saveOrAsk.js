import isEqual from 'fast-deep-equal';
import { t } from 'i18next';
import { confirm } from './confirm';

/**
 * Calls `save(baseVersion)`. If somebody has saved since `seen`, it asks before replacing their work,
 * unless they left all of `fields` alone.
 */
export async function saveOrAsk(seen, fields, save) {
    try {
        return await save(seen.version);
    } catch (error) {
        const { current, message } = error;
        if (!current) throw error;
        const clashes = fields.some((field) => !isEqual(current[field], seen[field]));
        const question = { title: message, message: t('common.replaceQuestion'), action: t('common.replace') };
        if (clashes && !(await confirm(question))) throw error;
        return saveOrAsk(current, fields, save);
    }
}
