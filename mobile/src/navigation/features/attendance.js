import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import { PlacesScreen } from '../../screens/attendance/places/PlacesScreen';
import { SharingListener } from '../../screens/attendance/SharingListener';

export const attendance = {
    sections: [
        {
            name: 'Attendance',
            path: 'attendance',
            title: 'attendance.title',
            icon: 'map-pin',
            component: AttendanceScreen,
            isRaised: true,
        },
    ],
    screens: [{ name: 'AttendancePlaces', path: 'attendance/places', component: PlacesScreen, isForStaff: true }],
    listeners: [SharingListener],
};
