export const linkProps = (href) => ({ href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } });

// Not expo-web-browser, whose tab keeps a handle on ours.
export const openInBrowser = async (url) => void window.open(url, '_blank', 'noopener,noreferrer');
