import { createContext, useContext } from 'react';
import { can } from '@tcb/domain/access';
import { useViewer } from '../hooks/useViewer';
import { createLinking } from './linking';
import { createSectionRouter } from './sectionRouter';

const named = (all, name) => all.find((each) => each.name === name);

/**
 * The navigation of one kind of member. `screens` open above the sections. `listeners` are components
 * that run for as long as a workspace is open.
 *
 * `sections` are the tabs of a phone and the rail of a tablet. One with `pickOne` is a list: a tablet shows
 * it in a pane, beside the screen that names it as its `section`, or beside that line when none is open.
 *
 * - `resource`: it is offered only to those who may view that.
 * - `isRailOnly`: it has no tab on a phone, where a shortcut on Home opens it.
 * - `isRaised`: its tab is the round button in the middle.
 *
 * A section that has the name of a screen takes that screen's place, with its `path` and `component`.
 */
export function createLayout({ sections: wanted, screens: allowed, listeners }) {
    const sections = wanted.map((section) => ({ ...named(allowed, section.name), ...section }));
    const screens = allowed
        .filter(({ name }) => !named(sections, name))
        .map((screen) => ({ ...screen, section: named(sections, screen.section)?.name }));
    return {
        sections,
        screens,
        listeners,
        linking: createLinking(screens, sections),
        router: createSectionRouter(sections),
        sectionOf: (screenName) => named(screens, screenName)?.section,
    };
}

export const LayoutContext = createContext(null);

/** The sections, screens and addresses of whoever has the workspace open. */
export const useAppLayout = () => useContext(LayoutContext);

/** The sections that have a button now. */
export function useOfferedSections() {
    const viewer = useViewer();
    return useAppLayout().sections.filter(({ resource }) => !resource || (viewer && can(viewer, 'view', resource)));
}
