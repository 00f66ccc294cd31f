import { space } from '../../constants/theme';
import { statusTone } from '../../utils/statusTone';
import { Avatar } from '../Avatar';
import { Row } from '../Row';

/** A button as a line of a list, behind a disc in its colour. */
export function ButtonRow({ button, icon = button.isDone ? 'check' : 'arrow-right', ...props }) {
    const disc = <Avatar icon={icon} tone={statusTone(button.color)} size={space.xxl} />;
    return <Row start={disc} title={button.label} label={button.label} {...props} />;
}
