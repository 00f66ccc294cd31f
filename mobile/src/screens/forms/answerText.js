import moment from 'moment';
import { formatNumber } from '@tcb/domain/numbers';

const WORDINGS = {
    text: (value) => value,
    number: formatNumber,
    date: (value) => moment(value).format('D MMM YYYY'),
    choice: (value) => value,
    multiChoice: (value) => value.join(', '),
};

/** An answer as text. There is none for a file, a signature or a blank. */
export const answerText = ({ type }, value) => (value === undefined ? undefined : WORDINGS[type]?.(value));
