import { AccessibilityInfo } from 'react-native';

export const announce = (words) => AccessibilityInfo.announceForAccessibility(words);
