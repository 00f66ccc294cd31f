import feather from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import ranges from '@fontsource/poppins/unicode.json';

/** Poppins in parts, of which a browser fetches only those that it has to draw. Other scripts use the system's font. */
const POPPINS = {
    latin: {
        Poppins_400Regular: require('@fontsource/poppins/files/poppins-latin-400-normal.woff2'),
        Poppins_500Medium: require('@fontsource/poppins/files/poppins-latin-500-normal.woff2'),
        Poppins_600SemiBold: require('@fontsource/poppins/files/poppins-latin-600-normal.woff2'),
        Poppins_700Bold: require('@fontsource/poppins/files/poppins-latin-700-normal.woff2'),
    },
    'latin-ext': {
        Poppins_400Regular: require('@fontsource/poppins/files/poppins-latin-ext-400-normal.woff2'),
        Poppins_500Medium: require('@fontsource/poppins/files/poppins-latin-ext-500-normal.woff2'),
        Poppins_600SemiBold: require('@fontsource/poppins/files/poppins-latin-ext-600-normal.woff2'),
        Poppins_700Bold: require('@fontsource/poppins/files/poppins-latin-ext-700-normal.woff2'),
    },
};

function declare(family, url, descriptors) {
    const face = new FontFace(family, `url("${url}")`, descriptors);
    document.fonts.add(face);
    return face;
}

// Each family is one weight already, so it answers for all of them and is never thickened.
const declarePoppins = (part) =>
    Object.entries(POPPINS[part]).map(([family, url]) =>
        declare(family, url, { unicodeRange: ranges[part], weight: '100 900', display: 'swap' }),
    );

export function loadFonts() {
    declarePoppins('latin-ext');
    return Promise.all([...declarePoppins('latin'), declare('feather', feather)].map((face) => face.load()));
}
