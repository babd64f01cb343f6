import type { Database } from './database/database';
import type { DeviceAdapters } from './device/deviceAdapters';
import type { FileService } from './records/fileService';

/** The dependencies that every service is built on. */
export interface ServiceContext {
  device: DeviceAdapters;
  database: Database;
  files: FileService;
  /** Returns a random UUID. */
  createId(): string;
}
