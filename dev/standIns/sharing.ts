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
}

export function createFakeSharing(): FakeSharing {
  const files: SharedFile[] = [];
  const shares = createSignal<SharedFile>();

  return {
    files,
    onShare: shares.on,
    async shareTextFile(fileName, text) {
      files.push({ fileName, text });
      shares.emit({ fileName, text });
    },
  };
}
