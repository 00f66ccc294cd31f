const tabs = new BroadcastChannel('storage-owner');

/** Makes this tab the one that uses the storage. `onTaken` is called when another tab claims it later. */
export function claimStorage(onTaken) {
    const claim = Date.now() + Math.random();
    tabs.onmessage = ({ data: rival }) => {
        if (rival < claim) return tabs.postMessage(claim);
        tabs.onmessage = null;
        onTaken();
    };
    tabs.postMessage(claim);
}
