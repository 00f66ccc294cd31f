import { getStateFromPath } from '@react-navigation/native';
import { linkPrefixes } from '../device/launch';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Gives every screen an address. A link opens above the first screen, or above its own section. */
export function createLinking(screens, sections) {
    const config = sections
        ? { initialRouteName: 'Sections', screens: { Sections: { screens: pathsOf(sections) }, ...pathsOf(screens) } }
        : { initialRouteName: screens[0].name, screens: pathsOf(screens) };

    function stateFor(path) {
        const state = getStateFromPath(path, config);
        const section = screens.find(({ name }) => name === state?.routes[1]?.name)?.section;
        if (!section) return state;
        return { ...state, routes: [{ name: 'Sections', state: { routes: [{ name: section }] } }, state.routes[1]] };
    }

    return {
        options: { prefixes: linkPrefixes, config, getStateFromPath: stateFor },
        startStateFor: (path) => (path && stateFor(path)) || { routes: [{ name: config.initialRouteName }] },
    };
}
