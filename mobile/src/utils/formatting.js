import MarkdownIt from 'markdown-it';
import { LINK_ENDINGS } from '@tcb/domain/chat';

// No headings, markup, escapes or titled links: a path keeps its backslashes, and a link shows where it goes.
const markdown = new MarkdownIt('zero', { linkify: true, maxNesting: 100 }).enable([
    'backticks',
    'emphasis',
    'fence',
    'linkify',
    'list',
    'newline',
]);
markdown.linkify.tlds(LINK_ENDINGS).add('ftp:', null).add('//', null);

const ENDS_IN_WORD = /[a-z0-9]$/i;

function spansOf(tokens) {
    const spans = [];
    const open = { strong: 0, em: 0 };
    const isLiteral = [];
    let href;
    const add = (text, more) =>
        text && spans.push({ text, isBold: open.strong > 0, isItalic: open.em > 0, href, ...more });

    tokens.forEach((token, index) => {
        if (token.tag === 'a') {
            href = token.attrGet('href') ?? undefined;
        } else if (token.tag in open) {
            // The stars in 2*4*8 are a size, not emphasis.
            if (token.nesting > 0)
                isLiteral.push(tokens[index - 1]?.type === 'text' && ENDS_IN_WORD.test(tokens[index - 1].content));
            if (token.nesting > 0 ? isLiteral[isLiteral.length - 1] : isLiteral.pop()) add(token.markup);
            else open[token.tag] += token.nesting;
        } else {
            add(token.tag === 'br' ? '\n' : token.content, { isCode: token.tag === 'code' });
        }
    });
    return spans;
}

/** A text as blocks: `{ code }`, or `{ spans }`, with a `marker` and `depth` inside a list. */
export function parseFormatting(text) {
    const blocks = [];
    let depth = 0;
    let marker = '';
    for (const token of markdown.parse(text, {})) {
        if (token.type === 'list_item_open') {
            // Markers add up, so that a date written 2027. 1. 6. still reads as it was typed.
            marker += token.info ? `${token.info}${token.markup} ` : '• ';
            depth++;
        } else if (token.type === 'list_item_close') {
            if (marker) blocks.push({ spans: [], marker, depth: 0 });
            marker = '';
            depth--;
        } else if (token.type === 'fence') {
            blocks.push({ code: [token.info, token.content.trimEnd()].filter(Boolean).join('\n') });
        } else if (token.type === 'inline') {
            const ownDepth = marker ? marker.trim().split(' ').length : 0;
            blocks.push({ spans: spansOf(token.children), marker, depth: depth - ownDepth });
            marker = '';
        }
    }
    return blocks;
}

/** One line without the formatting marks, for previews. */
export const plainText = (text) =>
    parseFormatting(text.slice(0, 300))
        .map(({ code, marker, spans }) => code ?? marker + spans.map((span) => span.text).join(''))
        .join(' ')
        .replace(/\s+/g, ' ');

export const linksIn = (text) =>
    [...new Set((markdown.linkify.match(text) ?? []).map(({ url }) => url))].filter((url) => /^http/i.test(url));
