import { documentTypeSchema, type DocumentType } from '@/domain/document/documentTypes';
import type { Settings } from '@/domain/settings/schema';
import { raiseCounter, readNextSequenceNumber } from '@/services/database/counterRepository';
import { readSettings, writeSettings } from '@/services/database/settingsRepository';
import type { ServiceContext } from '@/services/serviceContext';

export interface SettingsService {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  getNextSequenceNumbers(): Promise<Record<DocumentType, number>>;
  /** Has no effect when `sequenceNumber` is below the current next number. */
  raiseNextSequenceNumber(type: DocumentType, sequenceNumber: number): Promise<void>;
}

export function createSettingsService({ database }: ServiceContext): SettingsService {
  return {
    getSettings: () => database.runQuery(readSettings),
    updateSettings: (changes) =>
      database.runTransaction((transaction) => writeSettings(transaction, changes)),
    getNextSequenceNumbers: () =>
      database.runQuery(async (orm) => {
        const entries = [];
        for (const type of documentTypeSchema.options) {
          entries.push([type, await readNextSequenceNumber(orm, type)]);
        }
        return Object.fromEntries(entries);
      }),
    raiseNextSequenceNumber: (type, sequenceNumber) =>
      database.runTransaction((transaction) => raiseCounter(transaction, type, sequenceNumber - 1)),
  };
}
