const geolocationAt = ({ lat, lng, accuracyM }) => ({ latitude: lat, longitude: lng, accuracy: accuracyM });

/** Options for `open`: a browser that may read its location, and is there. */
export const locatedAt = (position) => ({ permissions: ['geolocation'], geolocation: geolocationAt(position) });

export const moveTo = (device, position) => device.context.setGeolocation(geolocationAt(position));
