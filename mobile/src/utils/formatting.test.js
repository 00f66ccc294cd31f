import { linksIn, parseFormatting, plainText } from './formatting';

const spansOf = (text) => parseFormatting(text)[0].spans;

test('bold, italic, code and links become spans', () => {
    expect(spansOf('**Gate** _open_ `4711` acme.com/plan')).toMatchObject([
        { text: 'Gate', isBold: true },
        { text: ' ', isBold: false },
        { text: 'open', isItalic: true },
        { text: ' ' },
        { text: '4711', isCode: true },
        { text: ' ' },
        { text: 'acme.com/plan', href: 'http://acme.com/plan' },
    ]);
});

test('lists keep their own numbers and their nesting', () => {
    expect(parseFormatting('3. Strip out\n   - tiles\n7. Paint')).toMatchObject([
        { marker: '3. ', depth: 0 },
        { marker: '• ', depth: 1 },
        { marker: '7. ', depth: 0 },
    ]);
});

test.each([
    '2*4*8 timber',
    'C:\\plans\\_new',
    '<b>&amp;</b>',
    '# 5 bolts',
    'east_wall_v2.md',
    '2027. 1. 6. 회의',
    '[safe](javascript:x)',
])('%s stays as it was typed', (text) => {
    expect(plainText(text)).toBe(text);
    expect(linksIn(text)).toEqual([]);
});
