/** The key of a press, unless a modifier is held or it belongs to a syllable that is being composed. */
export const plainKeyOf = ({ nativeEvent: { key, isComposing, shiftKey, altKey, ctrlKey, metaKey } }) =>
    isComposing || shiftKey || altKey || ctrlKey || metaKey ? null : key;
