// Where Exif data points to its GPS block: tag 0x8825 with one value, in either byte order. It is the same in
// JPEG, HEIC, PNG, WebP and TIFF. XMP data spells the name out.
const MARKS = [
    [0x88, 0x25, 0, 4, 0, 0, 0, 1],
    [0x25, 0x88, 4, 0, 1, 0, 0, 0],
    [...'GPSLatitude'].map((letter) => letter.charCodeAt(0)),
];

function holds(bytes, mark) {
    for (let at = bytes.indexOf(mark[0]); at >= 0; at = bytes.indexOf(mark[0], at + 1)) {
        if (mark.every((byte, offset) => bytes[at + offset] === byte)) return true;
    }
    return false;
}

/** Whether a picture's bytes, a `Uint8Array`, say where it was taken. */
export const holdsLocation = (bytes) => MARKS.some((mark) => holds(bytes, mark));
