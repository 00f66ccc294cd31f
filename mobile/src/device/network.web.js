export function watchNetwork(serverUrl, { onLost, onChance }) {
    const watching = new AbortController();
    const options = { signal: watching.signal };
    window.addEventListener('offline', onLost, options);
    window.addEventListener('online', onChance, options);
    document.addEventListener('visibilitychange', () => !document.hidden && onChance(), options);
    return () => watching.abort();
}
