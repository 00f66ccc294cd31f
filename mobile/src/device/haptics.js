import * as Haptics from 'expo-haptics';

const ignore = () => {};

export const feelTap = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);

export const feelSuccess = () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
