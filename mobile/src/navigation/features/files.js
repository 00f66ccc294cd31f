import { CollectionsScreen } from '../../screens/collections/CollectionsScreen';
import { BinScreen } from '../../screens/files/BinScreen';
import { FileScreen } from '../../screens/files/detail/FileScreen';
import { FileRequestScreen } from '../../screens/files/FileRequestScreen';
import { keepFilesTidy } from '../../store/files/housekeeping';

// Not a listener, since it has to outlast the workspace in order to clean up after it.
keepFilesTidy();

export const files = {
    screens: [
        { name: 'File', path: 'files/:id', component: FileScreen },
        { name: 'FileBin', path: 'bin/:containerType/:id', component: BinScreen },
        { name: 'FileRequest', path: 'file-requests/:id', component: FileRequestScreen },
        { name: 'Collections', path: 'collections', component: CollectionsScreen, isForStaff: true },
    ],
};
