export const fileSizes = {
    icon: 44,
    trayTile: 72,
    bubbleWidth: 240,
    gridWidth: 420,
    preview: 150,
    tallestPreview: 300,
};

export const fileColors = { viewer: '#0B1220', scrim: 'rgba(15, 23, 42, 0.6)' };
