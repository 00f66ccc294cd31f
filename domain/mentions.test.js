import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mentionedIds } from './mentions.js';

const PEOPLE = Object.entries({ mina: 'Mina Park', lee: 'Sam Lee', ito: 'Sam Ito', jiho: '김지호', jo: 'Jo' }).map(
    ([id, displayName]) => ({ id, displayName }),
);

const CASES = [
    ['@Mina Park, plumber at 11?', ['mina']],
    ['(@mina) and ＠SAM LEE', ['mina', 'lee']],
    ['@Sam could be either', []],
    ['@김지호님 확인 부탁드립니다', ['jiho']],
    ['@김지호'.normalize('NFD'), ['jiho']],
    ['@Joanna and @allison are not here', []],
    ['write to sales@mina.example', []],
    ['`@all` is how you call everyone', []],
    ['@All gate code changed', ['mina', 'lee', 'ito', 'jiho', 'jo']],
];

for (const [text, ids] of CASES) test(`mentions in "${text}"`, () => assert.deepEqual(mentionedIds(text, PEOPLE), ids));
