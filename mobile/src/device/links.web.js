export const linkProps = (href) => ({ href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } });

function ignoreDismissal(error) {
    if (error.name !== 'AbortError') throw error;
}

export const shareText = navigator.share ? (text) => navigator.share({ text }).catch(ignoreDismissal) : null;

// Not expo-web-browser, whose tab keeps a handle on ours.
export const openInBrowser = async (url) => void window.open(url, '_blank', 'noopener,noreferrer');
