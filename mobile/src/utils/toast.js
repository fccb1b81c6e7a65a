import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { joinSentences } from './text';

export function showToast({ tone = 'success', title, message, onPress }) {
  AccessibilityInfo.announceForAccessibility(joinSentences(title, message));
  Toast.show({ type: 'message', props: { tone, title, message, onPress } });
}

export function hideToast() {
  Toast.hide();
}
