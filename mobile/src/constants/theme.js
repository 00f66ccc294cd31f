export const colors = {
    primary: '#0E509E',
    primaryFaded: '#4673AE',
    accent: '#4A90E2',
    page: '#F8FAFC',
    card: '#FFFFFF',
    line: '#E2E8F0',
    outline: '#CBD5E1',
    text: '#1E293B',
    muted: '#64748B',
    success: '#10B981',
    warning: '#F59E0B',
    error: '#EF4444',
    // The bright red is too light for small text, or to carry it.
    errorText: '#C81E1E',
    warningText: '#92400E',
    onDark: '#FFFFFF',
    glass: 'rgba(255, 255, 255, 0.16)',
    glassFaint: 'rgba(255, 255, 255, 0.08)',
    shade: 'rgba(14, 80, 158, 0.45)',
    /** Sets something off on any ground. */
    wash: 'rgba(100, 116, 139, 0.16)',
};

/** A pastel ground with dark text of the same hue. */
export const tones = {
    blue: { ground: '#DBEAFE', ink: colors.primary },
    green: { ground: '#D1FAE5', ink: '#065F46' },
    amber: { ground: '#FEEBC8', ink: '#92400E' },
    red: { ground: '#FEE2E2', ink: '#991B1B' },
    teal: { ground: '#CFFAFE', ink: '#155E75' },
    pink: { ground: '#FCE7F3', ink: '#9D174D' },
    /** Only for what guests can see. */
    violet: { ground: '#EDE9FE', ink: '#5B21B6' },
    /** Only for what guests cannot see, with a dashed edge. */
    internal: { ground: '#FFFBEB', ink: '#92400E', edge: '#D97706' },
    grey: { ground: '#F1F5F9', ink: '#475569' },
};

export const gradients = {
    // The lightest blue ends early, so that small white text never sits on it.
    header: { colors: ['#4A90E2', '#357ABD', '#2E5984'], locations: [0, 0.2, 1] },
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tail: 6, control: 12, card: 16, bubble: 18, header: 24, tabBar: 25, round: 999 };

export const shadows = {
    card: '0 2px 8px rgba(68, 68, 68, 0.1)',
    floating: '0 8px 16px rgba(68, 68, 68, 0.18)',
    upward: '0 -2px 8px rgba(68, 68, 68, 0.08)',
};

export const sizes = {
    touch: 44,
    field: 48,
    tabBar: 68,
    addButton: 56,
    rail: 92,
    listPane: 360,
    narrowListPane: 300,
    form: 440,
    sheet: 560,
    content: 760,
    wideFrom: 768,
};
