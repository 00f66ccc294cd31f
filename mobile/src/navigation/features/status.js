import { PressNotices } from '../../components/status/PressNotices';
import { StatusSetsScreen } from '../../screens/status/StatusSetsScreen';

export const status = {
    screens: [{ name: 'StatusSets', path: 'status-sets', component: StatusSetsScreen }],
    listeners: [PressNotices],
};
