import Toast, { type ToastShowParams } from 'react-native-toast-message';

let visibleToast: ToastShowParams | null = null;

export function clearVisibleToast(): void {
  visibleToast = null;
}

function showToast(toast: ToastShowParams): void {
  Toast.show({ ...toast, onShow: () => (visibleToast = toast), onHide: clearVisibleToast });
}

/** Shows the toast that was visible in the previous ToastHost, if there was one. */
export function restoreVisibleToast(): void {
  if (visibleToast) showToast(visibleToast);
}

export function showErrorToast(message: string): void {
  showToast({ type: 'error', text1: message });
}

export function showSuccessToast(message: string): void {
  showToast({ type: 'success', text1: message, visibilityTime: 2500 });
}
