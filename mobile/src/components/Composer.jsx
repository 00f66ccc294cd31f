import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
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
import { plainKeyOf } from '../utils/keys';
import { AttachButton } from './attachments/AttachButton';
import { AttachmentTray } from './attachments/AttachmentTray';
import { FieldError } from './forms/Labelled';
import { MentionSuggestions } from './MentionSuggestions';
import { RoundButton } from './RoundButton';

const schema = textSchema(LIMITS.messageLength);

/**
 * The box at the foot of a conversation. Its text is a draft under `draftId` until `onSend` has kept it.
 * Escape calls `onCancel`, and the up arrow in an empty box `onEditLast`.
 */
export function Composer({ draftId, placeholder, people, above, focusKey, onType, onSend, onCancel, onEditLast }) {
    const { t } = useTranslation();
    const { drafts, store } = useWorkspace();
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

    // Two taps can come before the next render.
    const currentDraft = () => store.getState().drafts[draftId] ?? '';

    async function send() {
        const parsed = schema.safeParse(currentDraft());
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
            change([parsed.data, currentDraft()].filter(Boolean).join('\n'));
            setError(messageOf(failure));
        }
        isQueueingFiles.current = false;
    }

    function onKeyPress(event) {
        if (mentions.takesKey(event)) return;
        if (takesEnter(event)) send();
        if (plainKeyOf(event) === 'Escape') onCancel?.();
        if (plainKeyOf(event) === 'ArrowUp' && !draft) onEditLast?.();
    }

    return (
        <View style={[styles.composer, { paddingBottom: useSafeAreaInsets().bottom + space.md }]}>
            {mentions.chosen && (
                <ScrollView keyboardShouldPersistTaps="always">
                    <MentionSuggestions picker={mentions} onPicked={() => input.current.focus()} />
                </ScrollView>
            )}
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
                    onKeyPress={onKeyPress}
                />
                <RoundButton look="solid" icon="send" label={t('common.send')} onPress={send} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: {
        // Above a keyboard on a small phone, the suggestions give way.
        flexShrink: 1,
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
        outlineColor: colors.primary,
    },
});
