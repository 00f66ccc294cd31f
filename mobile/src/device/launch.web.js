import * as Device from 'expo-device';

export const presetServerUrl = window.location.origin;

export const canChangeServer = false;

/** In this order, because each also claims to be those after it. */
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const browser = Object.keys(BROWSERS).find((name) => BROWSERS[name].test(navigator.userAgent)) ?? 'Browser';

export const deviceName = [browser, Device.osName].filter(Boolean).join(' on ');

export const linkPrefixes = [];

export const launchPath = async () => window.location.pathname + window.location.search;
