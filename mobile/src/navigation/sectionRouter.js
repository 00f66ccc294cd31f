import { CommonActions } from '@react-navigation/native';

/** Lets any screen navigate to a section by its name, which closes whatever is open above the tabs. */
export const createSectionRouter = (sections) => (stack) => ({
    getStateForAction(state, action, options) {
        const { name, params } = action.payload ?? {};
        const isToSection = action.type === 'NAVIGATE' && sections.some((section) => section.name === name);
        const routed = isToSection
            ? CommonActions.navigate('Sections', { screen: name, params }, { pop: true })
            : action;
        return stack.getStateForAction(state, routed, options);
    },
});
