import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { translateError } from '../../i18n/i18n';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

let lastMessage: string | undefined;

function showToast(type: 'success' | 'error', message: string, visibilityTime: number): void {
  lastMessage = message;
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

/** With `message`, a toast that shows another text stays. */
export function hideToast(message = lastMessage): void {
  if (message === lastMessage) Toast.hide();
}

export function showSuccessToast(message: string): void {
  showToast('success', message, SUCCESS_DURATION_MS);
}

/** `error` is an already translated message, a failed request, or any exception. */
export function showErrorToast(error: unknown): void {
  showToast('error', typeof error === 'string' ? error : translateError(error), ERROR_DURATION_MS);
}
