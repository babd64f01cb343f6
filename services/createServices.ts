import uuid from 'react-native-uuid';
import { createBackupService, type BackupService } from './backup/backupService';
import { openDatabase } from './database/database';
import type { DeviceAdapters } from './device/deviceAdapters';
import { createDocumentService, type DocumentService } from './documents/documentService';
import { createDraftService, type DraftService } from './documents/draftService';
import { createEditorSession, type EditorSession } from './documents/editorSession';
import { createIssueService, type IssueService } from './documents/issueService';
import { recoverPreviousSession } from './documents/recoverPreviousSession';
import { createLocationService, type LocationService } from './location/locationService';
import { createMediaService, type MediaService } from './media/mediaService';
import { createCatalogService, type CatalogService } from './records/catalogService';
import { createFileService } from './records/fileService';
import { createProfileService, type ProfileService } from './records/profileService';
import { createSettingsService, type SettingsService } from './records/settingsService';
import { selectOpenDocument } from './redux/editorSlice';
import { createAppStore, type AppStore } from './redux/store';
import { createReportService, type ReportService } from './report/reportService';
import type { ServiceContext } from './serviceContext';
import { createSignatureService, type SignatureService } from './signatures/signatureService';
import {
  createSubscriptionService,
  type SubscriptionService,
} from './subscription/subscriptionService';
import { createSyncService, type SyncService } from './sync/syncService';

export interface Services extends ServiceContext {
  store: AppStore;
  backup: BackupService;
  catalog: CatalogService;
  documents: DocumentService;
  drafts: DraftService;
  editorSession: EditorSession;
  issue: IssueService;
  location: LocationService;
  media: MediaService;
  profile: ProfileService;
  report: ReportService;
  settings: SettingsService;
  signatures: SignatureService;
  subscription: SubscriptionService;
  sync: SyncService;
}

/** Opens the database, recovers what the previous process left unsaved, and builds every service. */
export async function createServices(device: DeviceAdapters): Promise<Services> {
  const database = await openDatabase(await device.openSqlConnection());
  const store = createAppStore(database, () => services);
  await recoverPreviousSession(database, store);

  const createId = (): string => uuid.v4({ random: [...device.cryptoProvider.getRandomBytes(16)] });
  const files = createFileService({ device, database, createId }, () =>
    selectOpenDocument(store.getState()),
  );
  const context: ServiceContext = { device, database, files, createId };

  const catalog = createCatalogService(context);
  const profile = createProfileService(context, catalog);
  const editorSession = createEditorSession(context, store);
  const subscription = createSubscriptionService(context);
  const report = createReportService(context, { editorSession, profile });
  const sync = createSyncService(context, editorSession);

  const services: Services = {
    ...context,
    store,
    catalog,
    editorSession,
    profile,
    report,
    subscription,
    sync,
    backup: createBackupService(context, { editorSession, sync }),
    documents: createDocumentService(context, editorSession),
    drafts: createDraftService(context, { editorSession, profile, subscription }),
    issue: createIssueService(context, { editorSession, profile, report, subscription }),
    location: createLocationService(context),
    media: createMediaService(context, editorSession),
    settings: createSettingsService(context),
    signatures: createSignatureService(context, { editorSession, profile }),
  };
  return services;
}
