import { useUnreadMessages } from '../../hooks/useThreads';
import { useNewRequestCount } from '../../hooks/useWebsiteDesk';
import { AdminScreen } from '../../screens/admin/AdminScreen';
import { PermissionsScreen } from '../../screens/admin/PermissionsScreen';
import { DepartmentsScreen, RanksScreen } from '../../screens/admin/UnitsScreen';
import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import { PlacesScreen } from '../../screens/attendance/places/PlacesScreen';
import { BoardScreen } from '../../screens/board/BoardScreen';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { EventScreen } from '../../screens/calendar/EventScreen';
import { TodaysEventsScreen } from '../../screens/calendar/TodaysEvents';
import { ThreadDetailsScreen } from '../../screens/chat/details/ThreadDetailsScreen';
import { ThreadSearchScreen } from '../../screens/chat/details/ThreadSearchScreen';
import { MeetingServiceScreen } from '../../screens/chat/MeetingServiceScreen';
import { ThreadScreen } from '../../screens/chat/ThreadScreen';
import { ThreadsScreen } from '../../screens/chat/ThreadsScreen';
import { CollectionsScreen } from '../../screens/collections/CollectionsScreen';
import { FormsScreen } from '../../screens/forms/FormsScreen';
import { GroupsScreen } from '../../screens/groups/GroupsScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { MembersScreen } from '../../screens/members/MembersScreen';
import { ProjectAboutScreen } from '../../screens/projects/ProjectAboutScreen';
import { ProjectScreen } from '../../screens/projects/ProjectScreen';
import { ProjectsScreen } from '../../screens/projects/ProjectsScreen';
import { ActivityScreen } from '../../screens/spaces/ActivityScreen';
import { StatusSetsScreen } from '../../screens/status/StatusSetsScreen';
import { TaskScreen } from '../../screens/tasks/TaskScreen';
import { TodosScreen } from '../../screens/tasks/TodosScreen';
import { DeskScreen } from '../../screens/website/DeskScreen';
import { RequestScreen } from '../../screens/website/RequestScreen';
import { SitesScreen } from '../../screens/website/SitesScreen';
import { createLayout } from '../layouts';
import { LISTENERS, SCREENS, SPACES_SECTION } from './everyone';

const SECTIONS = [
    { name: 'Home', path: '', title: 'home.title', icon: 'home', component: HomeScreen },
    {
        name: 'Projects',
        path: 'projects',
        title: 'projects.title',
        icon: 'briefcase',
        component: ProjectsScreen,
        pickOne: 'projects.pickOne',
    },
    {
        name: 'Attendance',
        path: 'attendance',
        title: 'attendance.title',
        icon: 'map-pin',
        component: AttendanceScreen,
        isRaised: true,
    },
    {
        name: 'Chat',
        path: 'chat',
        title: 'chat.title',
        icon: 'message-circle',
        component: ThreadsScreen,
        pickOne: 'chat.pickOne',
        useCount: useUnreadMessages,
    },
    { name: 'Calendar', path: 'calendar', title: 'calendar.title', icon: 'calendar', component: CalendarScreen },
    { ...SPACES_SECTION, title: 'spaces.title', resource: 'extranet', isRailOnly: true },
    {
        name: 'Forms',
        path: 'forms',
        title: 'forms.title',
        icon: 'clipboard',
        component: FormsScreen,
        pickOne: 'forms.pickOne',
        resource: 'form',
        isRailOnly: true,
    },
    {
        name: 'Website',
        path: 'website',
        title: 'website.short',
        icon: 'shopping-bag',
        component: DeskScreen,
        pickOne: 'website.pickOne',
        useCount: useNewRequestCount,
        resource: 'website',
        isRailOnly: true,
    },
];

const STAFF_SCREENS = [
    { name: 'Project', path: 'projects/:id', component: ProjectScreen, section: 'Projects' },
    { name: 'ProjectAbout', path: 'projects/:id/about', component: ProjectAboutScreen },
    { name: 'Task', path: 'tasks/:id', component: TaskScreen },
    { name: 'Todos', path: 'todos', component: TodosScreen },
    { name: 'Board', path: 'board', component: BoardScreen },
    { name: 'StatusSets', path: 'status-sets', component: StatusSetsScreen },
    { name: 'Collections', path: 'collections', component: CollectionsScreen },
    { name: 'SpaceActivity', path: 'spaces/:id/activity', component: ActivityScreen },

    { name: 'Thread', path: 'chat/:id', component: ThreadScreen, section: 'Chat' },
    { name: 'ThreadDetails', path: 'chat/:id/details', component: ThreadDetailsScreen },
    { name: 'ThreadSearch', path: 'chat/:id/search', component: ThreadSearchScreen },
    { name: 'Groups', path: 'groups', component: GroupsScreen },
    { name: 'MeetingService', path: 'meeting-service', component: MeetingServiceScreen },

    { name: 'AttendancePlaces', path: 'attendance/places', component: PlacesScreen },
    { name: 'Event', path: 'events/:id', component: EventScreen },
    { name: 'TodaysEvents', path: 'today', component: TodaysEventsScreen },
    { name: 'SiteRequest', path: 'website/:id', component: RequestScreen, section: 'Website' },
    { name: 'Sites', path: 'sites', component: SitesScreen },

    { name: 'Admin', path: 'admin', component: AdminScreen },
    { name: 'Departments', path: 'admin/departments', component: DepartmentsScreen },
    { name: 'Ranks', path: 'admin/ranks', component: RanksScreen },
    { name: 'Permissions', path: 'admin/permissions', component: PermissionsScreen },
    { name: 'Members', path: 'members', component: MembersScreen },
];

export const staffLayout = createLayout({
    sections: SECTIONS,
    screens: [...STAFF_SCREENS, ...SCREENS],
    listeners: LISTENERS,
});
