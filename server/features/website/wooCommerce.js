import { createHmac, timingSafeEqual } from 'node:crypto';
import { LIMITS } from '@tcb/domain/limits';

const SIGNATURE_HEADER = 'x-wc-webhook-signature';

// A basket that has not been through the checkout yet.
const DRAFTS = ['checkout-draft', 'auto-draft', 'draft'];

export const isFromWooCommerce = (headers) => SIGNATURE_HEADER in headers;

/** WooCommerce sends this unsigned when a webhook is saved, and wants a 200. */
export const isSetUpPing = (bytes) => bytes.length < 40 && /^webhook_id=\d+$/.test(bytes.toString());

export function hasWooSignature(secret, bytes, headers) {
    const expected = createHmac('sha256', secret).update(bytes).digest();
    const given = Buffer.from(headers[SIGNATURE_HEADER], 'base64');
    return given.length === expected.length && timingSafeEqual(given, expected);
}

/** WooCommerce turns a webhook off after a few refusals, so whatever is not an order is passed over quietly. */
export function isPlacedOrder(payload, { 'x-wc-webhook-topic': topic = 'order.created' }) {
    return ['order.created', 'order.updated', 'order.restored'].includes(topic) && !DRAFTS.includes(payload?.status);
}

// A shopper cannot be asked to type less, so what is too long is cut.
const joined = (parts, separator, length = LIMITS.nameLength) =>
    parts.filter(Boolean).join(separator).slice(0, length).toWellFormed();

const nameOn = (address) => joined([address?.first_name, address?.last_name], ' ').trim() || joined([address?.company]);

const addressOf = (to) =>
    joined([to?.address_1, to?.address_2, to?.city, to?.state, to?.postcode, to?.country], ', ', 1000);

/** An order of WooCommerce's REST API (v2 or v3), as the body of an ordinary delivery. */
export function deliveryOfOrder(order) {
    const { id, number, billing, shipping, line_items: items, customer_note: note, total, currency } = order ?? {};
    const lines = [
        ...(Array.isArray(items) ? items : []).map((item) => joined([item?.quantity, item?.name], ' × ', 1000)),
        note && `Customer's note: ${note}`,
        shipping?.address_1 && `Ship to: ${joined([nameOn(shipping), addressOf(shipping)], ', ', 1000)}`,
        // A plugin may number orders differently from their ids.
        number && String(number) !== String(id) && `Order number: ${number}`,
    ];
    return {
        externalId: id,
        kind: 'order',
        customerName: nameOn(billing) || nameOn(shipping),
        email: joined([billing?.email]),
        phone: joined([billing?.phone]),
        summary: joined(lines, '\n', LIMITS.bodyLength) || `Order ${id}`,
        amount: total,
        currency,
    };
}
