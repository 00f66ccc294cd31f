import nodemailer from 'nodemailer';

function outcomeOf({ code, responseCode }) {
    if (!['EENVELOPE', 'EMESSAGE'].includes(code)) return 'unreachable';
    return responseCode < 500 ? 'deferred' : 'refused';
}

/** Plain-text mail through the operator's own server. Without one, `enabled` is false and nothing is sent. */
export function createMailer({ smtpUrl, mailFrom }, log) {
    const transport =
        smtpUrl && nodemailer.createTransport({ url: smtpUrl, connectionTimeout: 10_000, socketTimeout: 10_000 });
    const sending = new Set();

    /** Resolves with 'sent', with 'deferred' or 'refused' for this one mail, or with 'unreachable'. */
    async function attempt({ to, subject, text }) {
        if (!transport) return 'unreachable';
        const delivery = transport.sendMail({
            from: mailFrom,
            to: { name: '', address: to },
            subject,
            text,
            // Asks out-of-office replies to stay away.
            headers: { 'Auto-Submitted': 'auto-generated' },
        });
        sending.add(delivery);
        try {
            await delivery;
            return 'sent';
        } catch (error) {
            log.error(error);
            return outcomeOf(error);
        } finally {
            sending.delete(delivery);
        }
    }

    return {
        enabled: Boolean(transport),
        attempt,
        /** Resolves with whether the mail server took it. */
        send: async (mail) => (await attempt(mail)) === 'sent',
        close: () => Promise.allSettled(sending),
    };
}
