import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Plan } from './Plan';
import { SystemMap } from './SystemMap';

/** iOS brings its own maps. Android's crash without the builder's key. */
export const hasStreetMap = Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);

/**
 * Fills its parent with `areas` (`{ id, name, lat, lng, radiusM }`) and `pins` (`{ id, name, mark, lat, lng }`),
 * framed to fit. With `onPick`, a tap gives its `{ lat, lng }`.
 */
export const MapSurface = hasStreetMap ? SystemMap : Plan;
