import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { findMentions } from '@tcb/domain/mentions';
import { topicsApi } from '../api/topics';
import { colors, radii, space, tones } from '../constants/theme';
import { monospace, weights } from '../constants/typography';
import { linkProps } from '../device/links';
import { pathOfUrl, useOpenPath } from '../hooks/useAppLinks';
import { useMentionableNames } from '../hooks/useMentions';
import { useOne } from '../hooks/useQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { parseFormatting } from '../utils/formatting';
import { AppText } from './AppText';

const TOPIC_PATH = /^\/topics\/([0-9a-f-]{36})(\?|$)/;

function Mentions({ text, names, color }) {
    const { memberId } = useWorkspace();
    const parts = [];
    let from = 0;
    for (const { start, end, ids } of findMentions(text, names)) {
        const isMe = ids.length === 1 && ids[0] === memberId;
        parts.push(
            text.slice(from, start),
            <Text key={start} style={[weights.semibold, { color }, isMe && styles.me]}>
                {text.slice(start, end)}
            </Text>,
        );
        from = end;
    }
    return [...parts, text.slice(from)];
}

/** A link to a screen of this app opens in place. One to a topic shows its heading to those who may see it. */
function AppLink({ href, path, text, style }) {
    const openPath = useOpenPath();
    const topicId = path.match(TOPIC_PATH)?.[1];
    const topic = useOne(topicId && topicsApi.one(topicId)).record;
    function open(event) {
        event.preventDefault();
        openPath(path);
    }
    return (
        <Text role="link" style={style} {...linkProps(href)} onPress={open}>
            {topic?.title ? `#${topic.number} ${topic.title}` : text}
        </Text>
    );
}

function Span({ span: { text, isBold, isItalic, isCode, href }, names, accent }) {
    const style = [isBold && weights.semibold, isItalic && styles.italic, isCode && styles.code];
    if (href) {
        const linkStyle = [style, styles.link, { color: accent }];
        const path = pathOfUrl(href);
        if (path) return <AppLink href={href} path={path} text={text} style={linkStyle} />;
        return (
            <Text role="link" style={linkStyle} {...linkProps(href)}>
                {text}
            </Text>
        );
    }
    return <Text style={style}>{names && !isCode ? <Mentions text={text} names={names} color={accent} /> : text}</Text>;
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
    me: { color: tones.amber.ink, backgroundColor: tones.amber.ground },
    italic: { fontStyle: 'italic' },
    link: { textDecorationLine: 'underline' },
    code: { ...monospace, backgroundColor: colors.wash },
    codeBlock: { padding: space.sm, borderRadius: radii.tail },
});
