import { NavigationContext, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { GoBackContext } from '../components/Page';
import { useIsWide } from '../hooks/useLayout';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { useSession } from '../store/session';
import { LayoutContext, useAppLayout } from './layouts';
import { ScreenStack } from './ScreenStack';
import { SectionTabs } from './SectionTabs';
import { TabletFrame } from './TabletFrame';

const TABS = { name: 'Sections', component: SectionTabs };

function WithWayBack({ children }) {
    const route = useRoute();
    const navigation = useNavigation();
    const depth = navigation.getState().routes.findIndex(({ key }) => key === route.key);
    const { sectionOf } = useAppLayout();
    const isBesideItsList = useIsWide() && depth === 1 && Boolean(sectionOf(route.name));
    const goBack = useCallback(() => navigation.goBack(), [navigation]);
    return (
        <GoBackContext value={route.name === 'Sections' || isBesideItsList ? null : goBack}>{children}</GoBackContext>
    );
}

/** What stands outside the screens navigates with the stack itself. */
const Frame = ({ listeners, ...props }) => (
    <NavigationContext value={props.navigation}>
        <TabletFrame {...props} />
        {listeners.map((Listener, index) => (
            <Listener key={index} />
        ))}
    </NavigationContext>
);

export function WorkspaceStack({ workspace, layout }) {
    const { screens, listeners, linking, router } = layout;
    return (
        <WorkspaceContext value={workspace}>
            <LayoutContext value={layout}>
                <ScreenStack
                    screens={[TABS, ...screens]}
                    linking={linking}
                    onReady={() => useSession.setState({ startPath: null })}
                    UNSTABLE_router={router}
                    layout={(props) => <Frame {...props} listeners={listeners} />}
                    around={WithWayBack}
                />
            </LayoutContext>
        </WorkspaceContext>
    );
}
