import assert from 'node:assert/strict';
import { test } from 'node:test';
import { excerptAround, markMatches } from './searchHits.js';

const marked = (text, query) =>
    markMatches(text, query)
        .map((piece) => (piece.isMatch ? `[${piece.text}]` : piece.text))
        .join('');

test('a match is marked in the text as it was written', () => {
    assert.equal(marked('Harbour Café opens', 'CAFE open'), 'Harbour [Café] [open]s');
    assert.equal(marked('Cafe\u0301 ＡＢＣ ﬁt', 'café abc fit'), '[Cafe\u0301] [ＡＢＣ] [ﬁt]');
    assert.equal(marked('주간회의를', '회의'), '주간[회의]를');
    assert.equal(marked('주간회의를'.normalize('NFD'), '회의').normalize('NFC'), '주간[회의]를');
    assert.equal(marked('ﾃﾞｰﾀ入力', 'データ'), '[ﾃﾞｰﾀ]入力');
    assert.equal(marked('a.* (b) 😀', '.* (b'), 'a.* ([b]) 😀');
});

test('an excerpt of a long text holds the match, and starts at a word', () => {
    for (const filler of ['plain words ', 'cafe\u0301 ﬁt ', '😀😀😀']) {
        const excerpt = excerptAround(`${filler.repeat(2000)} Pendant\nlights ${filler.repeat(50)}`, 'pendant');
        assert.match(excerpt, /^….{0,31}Pendant lights .*…$/);
        assert.ok(excerpt.isWellFormed() && excerpt.length < 150);
    }
    assert.equal(excerptAround('Short and whole', 'whole'), 'Short and whole');
});
