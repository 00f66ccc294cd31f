import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { findMentions } from '@tcb/domain/mentions';
import { colors, radii, space } from '../constants/theme';
import { monospace, weights } from '../constants/typography';
import { linkProps } from '../device/links';
import { useMentionableNames } from '../hooks/useMentions';
import { parseFormatting } from '../utils/formatting';
import { AppText } from './AppText';

function withMentions(text, names, color) {
    const parts = [];
    let from = 0;
    for (const { start, end } of findMentions(text, names)) {
        parts.push(
            text.slice(from, start),
            <Text key={start} style={[weights.semibold, { color }]}>
                {text.slice(start, end)}
            </Text>,
        );
        from = end;
    }
    return [...parts, text.slice(from)];
}

function Span({ span: { text, isBold, isItalic, isCode, href }, names, accent }) {
    const style = [isBold && weights.semibold, isItalic && styles.italic, isCode && styles.code];
    if (href) {
        return (
            <Text role="link" style={[style, styles.link, { color: accent }]} {...linkProps(href)}>
                {text}
            </Text>
        );
    }
    return <Text style={style}>{names && !isCode ? withMentions(text, names, accent) : text}</Text>;
}

/** What someone wrote, with bold, italic, code, lists, links and mentions. */
export function RichText({ text, color = colors.text }) {
    const blocks = useMemo(() => parseFormatting(text), [text]);
    const names = useMentionableNames(text);
    const accent = color === colors.onDark ? color : colors.primary;
    return (
        <View style={styles.blocks}>
            {blocks.map(({ code, spans, marker, depth }, index) =>
                spans ? (
                    <View
                        key={index}
                        style={[
                            styles.line,
                            { paddingLeft: Math.min(depth, 4) * space.lg },
                            !marker && index > 0 && styles.paragraph,
                        ]}
                    >
                        {Boolean(marker) && (
                            <AppText color={color} style={styles.marker}>
                                {marker.trim()}
                            </AppText>
                        )}
                        <AppText color={color} style={styles.words}>
                            {spans.map((span, place) => (
                                <Span key={place} span={span} names={names} accent={accent} />
                            ))}
                        </AppText>
                    </View>
                ) : (
                    <AppText key={index} variant="caption" color={color} style={[styles.code, styles.codeBlock]}>
                        {code}
                    </AppText>
                ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    blocks: { gap: space.xxs },
    line: { flexDirection: 'row', gap: space.xs },
    paragraph: { marginTop: space.sm },
    marker: { maxWidth: '50%' },
    // Without the least width, a browser lets a long address run out of its bubble.
    words: { flexShrink: 1, minWidth: 0 },
    italic: { fontStyle: 'italic' },
    link: { textDecorationLine: 'underline' },
    code: { ...monospace, backgroundColor: colors.wash },
    codeBlock: { padding: space.sm, borderRadius: radii.tail },
});
