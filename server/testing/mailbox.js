import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './client.js';

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(port = 0) {
    const mails = [];
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        async onData(stream, { envelope }, done) {
            mails.push(
                Object.assign(await simpleParser(stream), { recipients: envelope.rcptTo.map((to) => to.address) }),
            );
            done();
        },
    });
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    const unread = (address) => mails.find((mail) => !mail.taken && mail.recipients.includes(address));
    const take = async (address) => Object.assign(await eventually(() => unread(address)), { taken: true });
    return {
        mails,
        settings: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'team@example.com' },
        take,
        takeCode: async (address) => (await take(address)).text.match(/^\w{4}-\w{4}$/m)[0],
        close: () => new Promise((resolve) => smtp.close(resolve)),
    };
}
