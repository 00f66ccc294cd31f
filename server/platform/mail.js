import nodemailer from 'nodemailer';

/** Plain-text mail through the operator's own server. Without one, `enabled` is false and nothing is sent. */
export function createMailer({ smtpUrl, mailFrom }, log) {
    const transport =
        smtpUrl && nodemailer.createTransport({ url: smtpUrl, connectionTimeout: 10_000, socketTimeout: 10_000 });
    const sending = new Set();

    return {
        enabled: Boolean(transport),

        /** Resolves with whether the mail server took it. */
        async send({ to, subject, text }) {
            if (!transport) return false;
            const delivery = transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
            sending.add(delivery);
            try {
                await delivery;
                return true;
            } catch (error) {
                log.error(error);
                return false;
            } finally {
                sending.delete(delivery);
            }
        },

        close: () => Promise.allSettled(sending),
    };
}
