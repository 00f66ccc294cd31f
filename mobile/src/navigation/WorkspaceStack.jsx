import { NavigationContext } from '@react-navigation/native';
import { GoBackContext } from '../components/Page';
import { useIsWide } from '../hooks/useLayout';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { useSession } from '../store/session';
import { createLinking } from './linking';
import { LISTENERS, sectionOfScreen, SECTIONS, WORKSPACE_SCREENS } from './routes';
import { ScreenStack } from './ScreenStack';
import { SectionTabs } from './SectionTabs';
import { sectionRouter } from './sectionRouter';
import { TabletFrame } from './TabletFrame';

const SCREENS = [{ name: 'Sections', component: SectionTabs }, ...WORKSPACE_SCREENS];
const linking = createLinking(WORKSPACE_SCREENS, SECTIONS);

function WithWayBack({ route, navigation, children }) {
    const depth = navigation.getState().routes.findIndex(({ key }) => key === route.key);
    const isBesideItsList = useIsWide() && depth === 1 && Boolean(sectionOfScreen(route.name));
    const goBack = route.name === 'Sections' || isBesideItsList ? null : () => navigation.goBack();
    return <GoBackContext value={goBack}>{children}</GoBackContext>;
}

/** What stands outside the screens navigates with the stack itself. */
const Frame = (props) => (
    <NavigationContext value={props.navigation}>
        <TabletFrame {...props} />
        {LISTENERS.map((Listener, index) => (
            <Listener key={index} />
        ))}
    </NavigationContext>
);

export function WorkspaceStack({ workspace }) {
    return (
        <WorkspaceContext value={workspace}>
            <ScreenStack
                screens={SCREENS}
                linking={linking}
                onReady={() => useSession.setState({ startPath: null })}
                UNSTABLE_router={sectionRouter}
                layout={(props) => <Frame {...props} />}
                screenLayout={(props) => <WithWayBack {...props} />}
            />
        </WorkspaceContext>
    );
}
