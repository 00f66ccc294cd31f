import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { EventScreen } from '../../screens/calendar/EventScreen';
import { TodaysEventsScreen } from '../../screens/calendar/TodaysEvents';

export const calendar = {
    sections: [
        { name: 'Calendar', path: 'calendar', title: 'calendar.title', icon: 'calendar', component: CalendarScreen },
    ],
    screens: [
        { name: 'Event', path: 'events/:id', component: EventScreen, isForStaff: true },
        { name: 'TodaysEvents', path: 'today', component: TodaysEventsScreen, isForStaff: true },
    ],
};
