import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast({ tone = 'success', title, message, onPress }) {
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
  Toast.show({ type: 'message', props: { tone, title, message, onPress } });
}

export function hideToast() {
  Toast.hide();
}
