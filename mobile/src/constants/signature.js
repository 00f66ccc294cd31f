export const signatureSizes = { pad: 200, shown: 88, pen: 2.5 };
