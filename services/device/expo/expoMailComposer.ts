import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { MailComposer } from '@/services/device/mailComposer';

export function createExpoMailComposer(): MailComposer {
  return {
    isAvailable: isAvailableAsync,
    async composeMail({ recipients, subject, body, attachmentUri }) {
      await composeAsync({ recipients, subject, body, attachments: [attachmentUri] });
    },
  };
}
