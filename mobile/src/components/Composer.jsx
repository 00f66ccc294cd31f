import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIMITS } from '@tcb/domain/limits';
import { text as textSchema } from '@tcb/domain/schemas/fields';
import { colors, radii, shadows, sizes, space } from '../constants/theme';
import { textStyles } from '../constants/typography';
import { feelTap } from '../device/haptics';
import { composerProps, fitToContent, takesEnter } from '../device/inputs';
import { useAttachmentTray, useDroppedFiles } from '../hooks/useAttachmentTray';
import { useMentionPicker } from '../hooks/useMentions';
import { useWorkspace, useWorkspaceState } from '../hooks/useWorkspace';
import { messageOf } from '../utils/feedback';
import { AttachButton } from './attachments/AttachButton';
import { AttachmentTray } from './attachments/AttachmentTray';
import { FieldError } from './forms/Labelled';
import { MentionSuggestions } from './MentionSuggestions';
import { RoundButton } from './RoundButton';

const schema = textSchema(LIMITS.messageLength);

/** The box at the foot of a conversation. Its text is a draft under `draftId` until `onSend` has kept it. */
export function Composer({ draftId, placeholder, people, above, focusKey, onType, onSend }) {
    const { t } = useTranslation();
    const { drafts } = useWorkspace();
    const draft = useWorkspaceState((state) => state.drafts[draftId] ?? '');
    const [error, setError] = useState(null);
    const input = useRef(null);
    const isQueueingFiles = useRef(false);
    const tray = useAttachmentTray({ keptAs: draftId });
    useDroppedFiles(tray);
    useLayoutEffect(() => fitToContent(input.current), [draft]);

    useEffect(() => {
        if (focusKey) input.current.focus();
    }, [focusKey]);

    function change(text) {
        onType?.(text);
        setError(null);
        drafts.set(draftId, text);
    }

    const mentions = useMentionPicker(draft, change, people);

    function pickMention(person) {
        mentions.pick(person);
        input.current.focus();
    }

    async function send() {
        const parsed = schema.safeParse(draft);
        if (!parsed.success) return setError(parsed.error.issues[0].message);
        const hasFiles = tray.items.length > 0;
        if (isQueueingFiles.current || !(parsed.data || hasFiles)) return;
        feelTap();
        isQueueingFiles.current = hasFiles;
        change('');
        try {
            // Without files nothing is awaited first, so the message is in the very next frame.
            await onSend({ text: parsed.data, attachments: hasFiles ? await tray.queue() : [] });
            if (hasFiles) tray.clear();
        } catch (failure) {
            change(draft);
            setError(messageOf(failure));
        }
        isQueueingFiles.current = false;
    }

    return (
        <View style={[styles.composer, { paddingBottom: useSafeAreaInsets().bottom + space.md }]}>
            <MentionSuggestions suggestions={mentions.suggestions} onPick={pickMention} />
            {above}
            <AttachmentTray tray={tray} />
            <FieldError message={error} />
            <View style={styles.line}>
                <View style={styles.attach}>
                    <AttachButton tray={tray} />
                </View>
                <TextInput
                    ref={input}
                    multiline
                    aria-label={placeholder}
                    placeholder={placeholder}
                    placeholderTextColor={colors.muted}
                    value={draft}
                    onChangeText={mentions.onChangeText}
                    style={styles.input}
                    {...composerProps}
                    onKeyPress={(event) =>
                        takesEnter(event) && (mentions.suggestions[0] ? mentions.pick(mentions.suggestions[0]) : send())
                    }
                />
                <RoundButton look="solid" icon="send" label={t('common.send')} onPress={send} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: {
        paddingHorizontal: space.lg,
        paddingTop: space.md,
        gap: space.sm,
        backgroundColor: colors.card,
        borderTopLeftRadius: radii.header,
        borderTopRightRadius: radii.header,
        boxShadow: shadows.upward,
    },
    line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
    attach: { marginHorizontal: -space.sm },
    input: {
        ...textStyles.input,
        flex: 1,
        minHeight: sizes.touch,
        maxHeight: 3 * sizes.touch,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm + space.xxs,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: sizes.touch / 2,
        backgroundColor: colors.page,
        color: colors.text,
    },
});
