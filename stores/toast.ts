import { create } from 'zustand';

import type { MessageTone } from '@/theme/colors';

interface ToastState {
  toast: { text: string; tone: MessageTone } | null;
  /** Mounted outlets, oldest first. Only the last shows the toast, since it is the one in front. */
  outletIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, outletIds: [] }));

export function showToast(text: string, tone: MessageTone = 'normal'): void {
  useToastStore.setState({ toast: { text, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that removes the outlet again. */
export function addToastOutlet(id: string): () => void {
  useToastStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, id] }));

  return () =>
    useToastStore.setState(({ toast, outletIds }) => {
      const remaining = outletIds.filter((other) => other !== id);
      return { outletIds: remaining, toast: remaining.length > 0 ? toast : null };
    });
}
