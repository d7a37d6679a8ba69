import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  confirm: () => impactAsync(ImpactFeedbackStyle.Light),
};
