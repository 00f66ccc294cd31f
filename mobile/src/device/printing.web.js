let frame;

// In a browser, expo-print prints the app itself. This prints the page from a frame that can run no script.
export async function printHtml(html) {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), { name: 'print', srcdoc: html, tabIndex: -1 });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.setAttribute('aria-hidden', 'true');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    frame.contentWindow.print();
}
