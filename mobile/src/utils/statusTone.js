const LEAST_CONTRAST = 5.5;

const channelsOf = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

const toHex = (channels) => `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;

function luminance(channels) {
    const [red, green, blue] = channels
        .map((value) => value / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A pastel ground and dark text from a button's colour. An admin may pick any, so the text darkens until it reads. */
export function statusTone(color) {
    let ink = channelsOf(color);
    const ground = ink.map((value) => 255 - (255 - value) * 0.18);
    while ((luminance(ground) + 0.05) / (luminance(ink) + 0.05) < LEAST_CONTRAST) ink = ink.map((value) => value * 0.9);
    return { ground: toHex(ground), ink: toHex(ink) };
}
