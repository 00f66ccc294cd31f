import { AdminScreen } from '../../screens/admin/AdminScreen';
import { PermissionsScreen } from '../../screens/admin/PermissionsScreen';
import { DepartmentsScreen, RanksScreen } from '../../screens/admin/UnitsScreen';
import { MembersScreen } from '../../screens/members/MembersScreen';
import { DevicesScreen } from '../../screens/profile/DevicesScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';

export const admin = {
    screens: [
        { name: 'Admin', path: 'admin', component: AdminScreen, isForStaff: true },
        { name: 'Departments', path: 'admin/departments', component: DepartmentsScreen, isForStaff: true },
        { name: 'Ranks', path: 'admin/ranks', component: RanksScreen, isForStaff: true },
        { name: 'Permissions', path: 'admin/permissions', component: PermissionsScreen, isForStaff: true },
        { name: 'Members', path: 'members', component: MembersScreen, isForStaff: true },
        { name: 'Profile', path: 'profile', component: ProfileScreen },
        { name: 'Devices', path: 'profile/devices', component: DevicesScreen },
    ],
};
