import { createSignal, type Unsubscribe } from '@/services/async/signal';
import type { ShareTextFile } from '@/services/ports/phone';

export interface SharedFile {
  fileName: string;
  text: string;
}

export interface FakeSharing {
  shareTextFile: ShareTextFile;
  files: SharedFile[];
  onShare(listener: (file: SharedFile) => void): Unsubscribe;
  setAvailable(isAvailable: boolean): void;
}

export function createFakeSharing(): FakeSharing {
  const files: SharedFile[] = [];
  const shares = createSignal<SharedFile>();
  let isAvailable = true;

  return {
    files,
    onShare: shares.on,
    async shareTextFile(fileName, text) {
      if (!isAvailable) throw new Error('Failed to share the file.');
      files.push({ fileName, text });
      shares.emit({ fileName, text });
    },
    setAvailable(next) {
      isAvailable = next;
    },
  };
}
