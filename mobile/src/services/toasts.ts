import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage, UserFacingError } from '../utils/errors';

function showToast(tone: 'good' | 'bad', message: string): void {
  Toast.show({ type: tone, text1: message, visibilityTime: tone === 'good' ? 2500 : 7000 });
  AccessibilityInfo.announceForAccessibility(message);
  if (Platform.OS !== 'web')
    void notificationAsync(
      tone === 'good' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
}

export function showSuccessToast(message: string): void {
  showToast('good', message);
}

export function showErrorToast(error: unknown): void {
  if (!(error instanceof UserFacingError)) console.error(error);
  showToast('bad', getErrorMessage(error));
}
