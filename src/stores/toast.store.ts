import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** `top` is for a screen whose stacked bottom actions the toast would cover. */
  placement?: 'top' | 'bottom';
}

export interface ToastState {
  toast: Toast | null;
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
