import { Avatar } from '../../components/Avatar';
import { tones } from '../../constants/theme';

const EMBLEMS = { project: { icon: 'briefcase' }, group: { icon: 'users', tone: tones.amber } };

export const ThreadEmblem = ({ type, ...props }) => <Avatar {...props} {...EMBLEMS[type]} />;
