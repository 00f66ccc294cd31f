import { FilesPane } from '../files/FilesPane';
import { FormsPane } from '../forms/FormsPane';
import { ProgressPane } from '../progress/ProgressPane';
import { TopicsPane } from '../topics/TopicsPane';

/** The segments of a space, in order. Each `value` names its label in the locale, and can be the address's `?segment=`. */
export const panesOf = (spaceId) => [
    { value: 'progress', content: <ProgressPane spaceId={spaceId} /> },
    { value: 'topics', content: <TopicsPane containerType="extranet" containerId={spaceId} /> },
    { value: 'files', content: <FilesPane containerType="extranet" containerId={spaceId} /> },
    { value: 'forms', content: <FormsPane spaceId={spaceId} /> },
];
