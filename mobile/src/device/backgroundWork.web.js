/** A browser runs nothing for a closed page. */
export const defineBackgroundWork = () => ({ start: async () => {}, stop: async () => {} });
