import { MembersScreen } from '../../screens/members/MembersScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';

export const admin = {
    screens: [
        { name: 'Members', path: 'members', component: MembersScreen },
        { name: 'Profile', path: 'profile', component: ProfileScreen },
    ],
};
