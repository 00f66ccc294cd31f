import { PressHost } from '../../components/status/PressHost';
import { BoardScreen } from '../../screens/board/BoardScreen';
import { StatusSetsScreen } from '../../screens/status/StatusSetsScreen';

export const status = {
    screens: [
        { name: 'StatusSets', path: 'status-sets', component: StatusSetsScreen, isForStaff: true },
        { name: 'Board', path: 'board', component: BoardScreen, isForStaff: true },
    ],
    listeners: [PressHost],
};
