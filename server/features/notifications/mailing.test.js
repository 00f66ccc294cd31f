import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createMailer } from '../../platform/mail.js';
import { smallTeam } from '../../testing/client.js';
import { startMailbox } from '../../testing/mailbox.js';
import { useServer } from '../../testing/server.js';
import { mailUnread } from './mailing.js';

const mailbox = await startMailbox();
const server = useServer(mailbox.settings);
after(() => mailbox.close());

const say = (person, threadId, text) => person.post(`/threads/${threadId}/messages`, { text });
const runAfter = (minutes, changes) => mailUnread({ ...server.services, ...changes }, Date.now() + minutes * 60_000);
const mailsTo = ({ email }) => mailbox.mails.filter((mail) => !mail.taken && mail.recipients.includes(email));

async function teamWithProvedSam() {
    const team = await smallTeam(server);
    await team.sam.post('/me/address-mail');
    await team.sam.post('/me/address-proof', { code: await mailbox.takeCode(team.sam.email) });
    return team;
}

test('what stays unread is mailed once, in one mail, as it reads by then', async () => {
    const { admin, sam, threadId } = await teamWithProvedSam();
    const direct = await admin.post('/threads', { type: 'direct', memberIds: [sam.id] });
    const mention = await say(admin, threadId, '@Sam Lee gate code 1234');
    await say(admin, direct.id, '내일 <b>회의</b>');
    await admin.patch(`/messages/${mention.id}`, { text: '@Sam Lee ask me for the code' });

    await runAfter(14);
    assert.equal(mailsTo(sam).length, 0);
    await Promise.all([runAfter(16), runAfter(16)]);
    await server.restart();
    await runAfter(600);

    const [mail, ...others] = mailsTo(sam);
    assert.deepEqual([mail.subject, mail.html, others], ['[Acme] 2 unread notifications', false, []]);
    assert.match(mail.text, /내일 <b>회의<\/b>[^]*You were mentioned: Mina Park in Riverside fit-out\n@Sam Lee ask me/);
    assert.doesNotMatch(mail.text, /1234\b[^-]/);
    const [{ id }] = await sam.all('/notifications');
    assert.ok(mail.text.includes(`${server.url}/inbox/${sam.workspaceId}/${id}`));
});

const REASONS_NOT_TO_MAIL = {
    'it was read': ({ sam, threadId }, { seq }) => sam.post(`/threads/${threadId}/read`, { seq }),
    'it was deleted': ({ admin }, { id }) => admin.delete(`/messages/${id}`),
    'access was lost': ({ admin, sam, project }) =>
        admin.patch(`/projects/${project.id}`, { removeMemberIds: [sam.id] }),
    'the member was deactivated': ({ admin, sam }) => admin.patch(`/members/${sam.id}`, { active: false }),
    'its kind is muted': ({ sam }) => sam.patch('/notifications/settings', { mute: ['mention'] }),
    'mail is off': ({ sam }) => sam.patch('/notifications/settings', { mail: false }),
};

for (const [reason, happen] of Object.entries(REASONS_NOT_TO_MAIL)) {
    test(`nothing is mailed if ${reason}`, async () => {
        const team = await teamWithProvedSam();
        await happen(team, await say(team.admin, team.threadId, '@Sam Lee hello'));
        await runAfter(16);
        assert.equal(mailsTo(team.sam).length, 0);
    });
}

test('an address that was never proved gets nothing', async () => {
    const { admin, sam, threadId } = await smallTeam(server);
    await say(admin, threadId, '@Sam Lee hello');
    await runAfter(16);
    assert.deepEqual([mailsTo(sam).length, (await sam.get('/notifications/count')).unread], [0, 1]);
});

test('mail waits for a mail server that is down', async () => {
    const { admin, sam, threadId } = await teamWithProvedSam();
    await say(admin, threadId, '@Sam Lee hello');
    const stopped = await startMailbox();
    await stopped.close();
    const { SMTP_URL: smtpUrl, MAIL_FROM: mailFrom } = stopped.settings;

    await runAfter(16, { mailer: createMailer({ smtpUrl, mailFrom }, { error() {} }) });
    await runAfter(17);
    assert.equal(mailsTo(sam).length, 0);
    await runAfter(27);
    assert.deepEqual(
        mailsTo(sam).map(({ subject }) => subject),
        ['[Acme] You were mentioned: Mina Park in Riverside fit-out'],
    );
});
