import { commentsApi } from '../../api/comments';
import { fileCommentsApi, filesApi } from '../../api/files';
import { messagesApi } from '../../api/messages';
import { progressApi } from '../../api/progress';
import { isUpload, nextInLane } from './sendingOrder';

const photo = { id: 'photo' };
const upload = filesApi.upload(photo);
const say = (id, threadId, attachments) => messagesApi.send(id, threadId, { text: id, attachments });
const comment = (id, attachments = []) => commentsApi.add(id, 'topic', { body: id, attachments });
const report = (id, attachments = []) => progressApi.sendReport({ id: 'task' }, { id, attachments });

const nextBehindUpload = (writes, isPatient) => nextInLane([upload, ...writes], (write) => !isUpload(write), isPatient);

test.each([
    ['a message', say('later', 'site'), say('earlier', 'site', [photo])],
    ['a comment', comment('later'), comment('earlier', [photo])],
])('%s passes one with files only once the upload has proved slow', (name, later, earlier) => {
    expect([true, false].map((isPatient) => nextBehindUpload([earlier, later], isPatient))).toEqual([null, later]);
});

test('a message to another chat never waits', () => {
    expect(nextBehindUpload([say('earlier', 'site', [photo]), say('later', 'lunch')], true).id).toBe('later');
});

test('a comment on the file itself, and a later report on the same task, always wait', () => {
    const writes = [fileCommentsApi.create('remark', photo.id, 'Look'), report('half', [photo]), report('done')];
    expect(nextBehindUpload(writes, false)).toBeNull();
});
