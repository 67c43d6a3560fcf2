import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

function show(type: 'success' | 'error', text: string, visibilityTime: number) {
  Toast.show({ type, text1: text, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  done: (text: string) => show('success', text, 3_000),
  failed: (text: string) => show('error', text, 7_000),
};
