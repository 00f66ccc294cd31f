import * as Device from 'expo-device';

export const presetServerUrl = window.location.origin;

export const canChangeServer = false;

export const deviceName = ['Browser', Device.osName].filter(Boolean).join(' on ');

export const linkPrefixes = [];

export const launchPath = async () => window.location.pathname + window.location.search;
