import type { FileStore } from '@/services/device/fileStore';
import type { MailComposer, MailMessage } from '@/services/device/mailComposer';
import { assertFileExists } from './fileUris';

export interface FakeMailComposer extends MailComposer {
  hasAccount: boolean;
  messages: MailMessage[];
}

export function createFakeMailComposer(fileStore: FileStore): FakeMailComposer {
  const composer: FakeMailComposer = {
    hasAccount: true,
    messages: [],
    isAvailable: async () => composer.hasAccount,
    async composeMail(message) {
      if (!composer.hasAccount) throw new Error('Mail services are not available');
      await assertFileExists(fileStore, message.attachmentUri);
      composer.messages.push(message);
    },
  };
  return composer;
}
