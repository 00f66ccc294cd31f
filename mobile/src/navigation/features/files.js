import { keepFilesTidy } from '../../store/files/housekeeping';

// Not a listener, since it has to outlast the workspace in order to clean up after it.
keepFilesTidy();

export const files = {};
