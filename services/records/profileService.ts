import { pick } from 'es-toolkit';
import type { Company, Engineer, Profile } from '@/domain/company/schema';
import { findSignature } from '@/domain/document/issueRequirements';
import type { Branding, Document } from '@/domain/document/schema';
import { DEFAULT_PHRASES } from '@/domain/phrases/defaultPhrases';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import type { StoredRecord } from '@/domain/records/schema';
import type { Orm } from '@/services/database/database';
import { listCatalogValues, writeRecord } from '@/services/database/recordRepository';
import { readSettings, writeSettings } from '@/services/database/settingsRepository';
import { AppError } from '@/services/errors';
import type { ServiceContext } from '@/services/serviceContext';
import type { CatalogService } from './catalogService';

export interface ProfileService {
  /** Returns null until company setup is complete. */
  findProfile(): Promise<Profile | null>;
  /** Rejects until company setup is complete. */
  getProfile(): Promise<Profile>;
  /** Stores `profile` and the default phrases, and starts the trial. */
  completeSetup(profile: Profile): Promise<void>;
  saveCompany(company: Company): Promise<void>;
  saveEngineer(engineer: Engineer): Promise<void>;
  /** Reads and writes in one transaction, so the other fields keep a change that sync makes. */
  updateEngineer(changes: Partial<Engineer>): Promise<void>;
  /** Returns what `document` was issued with, or for a draft what it would be issued with now. */
  getBranding(document: Document): Promise<Branding>;
}

async function readProfile(orm: Orm): Promise<Profile | null> {
  const [company] = await listCatalogValues(orm, 'company');
  const [engineer] = await listCatalogValues(orm, 'engineer');
  return company && engineer ? { company, engineer } : null;
}

async function loadProfile(orm: Orm): Promise<Profile> {
  const profile = await readProfile(orm);
  if (profile === null) {
    throw new AppError('No company record exists.', 'Set up your company first.');
  }
  return profile;
}

export function createProfileService(
  { device, database, files }: ServiceContext,
  catalog: CatalogService,
): ProfileService {
  const getProfile = (): Promise<Profile> => database.runQuery(loadProfile);

  /** Sync can delete an image while a form that names it is open. */
  async function assertFilesExist(record: StoredRecord): Promise<void> {
    for (const path of listRecordFilePaths(record)) {
      if ((await device.fileStore.getSizeBytes(files.getUri(path))) !== null) continue;
      throw new AppError(
        `The ${record.kind} record names the missing file ${path}.`,
        'A logo, badge or signature here was deleted on another device. Remove it or add it again.',
      );
    }
  }

  async function saveRecord(record: StoredRecord): Promise<void> {
    await database.runTransaction(async (transaction) => {
      await assertFilesExist(record);
      await writeRecord(transaction, record);
    });
    await files.deleteReleasedFiles();
  }

  return {
    findProfile: () => database.runQuery(readProfile),
    getProfile,
    completeSetup: ({ company, engineer }) =>
      database.runTransaction(async (transaction) => {
        await writeRecord(transaction, { kind: 'company', value: company });
        await writeRecord(transaction, { kind: 'engineer', value: engineer });
        for (const value of DEFAULT_PHRASES) {
          await writeRecord(transaction, { kind: 'phrase', value });
        }
        const { trialStartedAt } = await readSettings(transaction.orm);
        await writeSettings(transaction, {
          trialStartedAt: trialStartedAt ?? device.clock.getCurrentTime().toISOString(),
        });
      }),
    saveCompany: (value) => saveRecord({ kind: 'company', value }),
    saveEngineer: (value) => saveRecord({ kind: 'engineer', value }),
    async updateEngineer(changes) {
      await database.runTransaction(async (transaction) => {
        const { engineer } = await loadProfile(transaction.orm);
        await writeRecord(transaction, { kind: 'engineer', value: { ...engineer, ...changes } });
      });
      await files.deleteReleasedFiles();
    },
    async getBranding(document) {
      if (document.issuedBranding) return document.issuedBranding;
      const { company, engineer } = await getProfile();
      const template =
        findSignature(document, 'customer')?.signedTemplate ??
        (await catalog.getTemplate(document.type));
      return { company, engineer: pick(engineer, ['name', 'qualification']), template };
    },
  };
}
