import { Buffer } from 'node:buffer';
import { holdsLocation } from './photoLocation';

const hex = (text) => Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));

test('GPS data is found in Exif of either byte order and in XMP, and other metadata is let be', () => {
    const exif = (order, entry) => hex(`ffd8 ffe1 0022 457869660000 ${order} ${entry} 0000001a 00000000`);
    expect(holdsLocation(exif('4d4d002a 00000008 0001', '8825 0004 00000001'))).toBe(true);
    expect(holdsLocation(exif('49492a00 08000000 0100', '2588 0400 01000000'))).toBe(true);
    expect(holdsLocation(Buffer.from('<rdf:Description exif:GPSLatitude="37,33.0N"/>'))).toBe(true);
    expect(holdsLocation(exif('4d4d002a 00000008 0001', '8769 0004 00000001'))).toBe(false);
    expect(holdsLocation(hex('8825'))).toBe(false);
});
