import { useTranslation } from 'react-i18next';
import { threadsApi } from '../../../api/threads';
import { Prompt } from '../../../components/Prompt';
import { QueryList } from '../../../components/QueryList';
import { Row } from '../../../components/Row';
import { openInBrowser } from '../../../device/links';
import { pathOfUrl, useOpenPath } from '../../../hooks/useAppLinks';
import { useMemberName } from '../../../hooks/useMembers';
import { useList } from '../../../hooks/useQuery';
import { briefTime } from '../../../utils/dates';
import { showError } from '../../../utils/feedback';
import { linksIn } from '../../../utils/formatting';
import { MessageHit } from './MessageHit';

export function PinsPane({ thread }) {
    const { t } = useTranslation();
    return (
        <QueryList
            list={useList(threadsApi.pins(thread.id))}
            renderRow={(message) => <MessageHit message={message} />}
            empty={<Prompt icon="bookmark" title={t('chat.noPinsTitle')} message={t('chat.noPins')} />}
        />
    );
}

function LinkRow({ url, message }) {
    const openPath = useOpenPath();
    const path = pathOfUrl(url);
    const open = () => (path ? openPath(path) : openInBrowser(url).catch(showError));
    const detail = `${useMemberName(message.senderId)} · ${briefTime(message.sentAt)}`;
    return <Row role="link" icon="link" title={url} detail={detail} onPress={open} />;
}

export function LinksPane({ thread }) {
    const { t } = useTranslation();
    const list = useList(threadsApi.links(thread.id));
    const links = list.items.flatMap((message) =>
        linksIn(message.text).map((url) => ({ id: `${message.id} ${url}`, url, message })),
    );
    return (
        <QueryList
            list={{ ...list, items: links }}
            renderRow={({ url, message }) => <LinkRow url={url} message={message} />}
            empty={<Prompt icon="link" title={t('chat.noLinks')} />}
        />
    );
}
