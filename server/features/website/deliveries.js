import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { fieldErrors } from '@tcb/domain/schemas/fields';
import { deliverySchema } from '@tcb/domain/schemas/website';
import { invalid, Refusal } from '../../platform/errors.js';
import { deliveryOfOrder, hasWooSignature, isFromWooCommerce, isPlacedOrder } from './wooCommerce.js';

const badSignature = (cause) =>
    new Refusal(401, 'bad_signature', `The signature was refused. ${cause}. Check the address and the secret.`);

function demandSignature(secret, bytes, headers) {
    if (isFromWooCommerce(headers)) {
        if (!hasWooSignature(secret, bytes, headers)) throw badSignature('No matching signature found');
        return;
    }
    try {
        new Webhook(secret).verify(bytes, headers, { jsonParse: false });
    } catch (error) {
        throw error instanceof WebhookVerificationError ? badSignature(error.message) : error;
    }
}

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f]/g;

// A site cannot ask its customer to type it again, so a broken character must not cost the request.
const mendText = (key, value) =>
    typeof value === 'string' ? value.replace(CONTROL_CHARACTERS, '').toWellFormed() : value;

function parseJson(bytes) {
    try {
        return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes), mendText);
    } catch (error) {
        throw invalid('body', `Send JSON in UTF-8. ${error.message}`);
    }
}

/** Whoever reads this message sees it in a site's log, with no form around it, so it names the field. */
function checkDelivery(body) {
    const parsed = deliverySchema.safeParse(body);
    if (parsed.success) return parsed.data;
    const fields = fieldErrors(parsed.error);
    throw new Refusal(400, 'invalid', Object.entries(fields)[0].join(': '), { fields });
}

/** The request in a signed delivery, or null if it holds none. */
export function readDelivery(secret, bytes, headers) {
    demandSignature(secret, bytes, headers);
    const payload = parseJson(bytes);
    if (isFromWooCommerce(headers)) {
        return isPlacedOrder(payload, headers) ? checkDelivery(deliveryOfOrder(payload)) : null;
    }
    // Standard Webhooks suggests `{ type, timestamp, data }` around the content.
    return checkDelivery(payload?.externalId === undefined && payload?.data ? payload.data : payload);
}
