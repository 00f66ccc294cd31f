import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexTokens, matchesQuery, queryTokens } from './search.js';

function finds(query, text) {
    const indexed = indexTokens(text);
    const wanted = queryTokens(query);
    return wanted.length > 0 && wanted.every((token) => indexed.includes(token)) && matchesQuery(text, query);
}

const FOUND = [
    ['회의', '주간회의를 시작합니다'],
    ['회의'.normalize('NFD'), '주간회의를'],
    ['会議', '明日の定例会議です'],
    ['ガス', 'ｶﾞｽ工事'],
    ['ประชุม', 'การประชุมพรุ่งนี้'],
    ['3층', '본관3층에서'],
    ['A팀', 'a팀은 내일'],
    ['cafe', 'Harbour CAFÉ'],
    ['οδος', 'ΟΔΌΣ Ερμού'],
    ['ｐｌａｎ', 'Lighting plans'],
    ['internationalis', 'internationalisation'],
    ['wall east', 'Water behind the east wall.'],
    ['plan b', 'Plan Bravo'],
    ['"wall" OR*', 'wall or door'],
];

const NOT_FOUND = [
    ['internationalize', 'internationalisation'],
    ['カス', 'ガス工事'],
    ['мои', 'мой дом'],
    ['회의실', '회의 의실'],
    ['**', 'a ** b'],
];

for (const [query, text] of FOUND) test(`${query} finds ${text}`, () => assert.ok(finds(query, text)));
for (const [query, text] of NOT_FOUND) test(`${query} does not find ${text}`, () => assert.ok(!finds(query, text)));
