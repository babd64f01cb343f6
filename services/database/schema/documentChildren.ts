import {
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  type AnySQLiteColumn,
  type PrimaryKeyBuilder,
} from 'drizzle-orm/sqlite-core';
import type { Room } from '@/domain/document/schema';
import type { Defect } from '@/domain/findings/schema';
import type { Reading } from '@/domain/moisture/schema';
import type { Photo } from '@/domain/photos/schema';
import type { Signature } from '@/domain/signatures/schema';
import type { AirflowReading, Fan } from '@/domain/ventilation/schema';
import { equipmentColumns, priceItemColumns } from './catalog';
import { documents } from './documents';

// A child's id is unique within its document only, so a revision keeps the ids and links of its source.
const childColumns = {
  documentId: text()
    .notNull()
    .references(() => documents.id, { onDelete: 'cascade' }),
  position: integer().notNull(),
  id: text().notNull(),
};

function defineChildKey(
  table: Record<'documentId' | 'position', AnySQLiteColumn>,
): PrimaryKeyBuilder[] {
  return [primaryKey({ columns: [table.documentId, table.position] })];
}

export const rooms = sqliteTable(
  'rooms',
  {
    ...childColumns,
    name: text().notNull(),
    storey: integer().notNull(),
    plan: text({ mode: 'json' }).$type<Room['plan']>(),
    placement: text({ mode: 'json' }).$type<Room['placement']>(),
    air: text({ mode: 'json' }).$type<Room['air']>().notNull(),
  },
  defineChildKey,
);

export const readings = sqliteTable(
  'readings',
  {
    ...childColumns,
    roomId: text().notNull(),
    equipmentId: text(),
    location: text().notNull(),
    value: real().notNull(),
    scale: text().$type<Reading['scale']>().notNull(),
    heightMm: real(),
    material: text().notNull(),
    takenAt: text().notNull(),
  },
  defineChildKey,
);

export const defects = sqliteTable(
  'defects',
  {
    ...childColumns,
    roomId: text(),
    exteriorElement: text().$type<Defect['exteriorElement']>(),
    cause: text().$type<Defect['cause']>(),
    description: text().notNull(),
    action: text().notNull(),
    severity: text().$type<Defect['severity']>().notNull(),
  },
  defineChildKey,
);

export const fans = sqliteTable(
  'fans',
  {
    ...childColumns,
    roomId: text(),
    equipmentId: text(),
    make: text().notNull(),
    model: text().notNull(),
    location: text().notNull(),
    installType: text().$type<Fan['installType']>().notNull(),
    system: text().$type<Fan['system']>().notNull(),
  },
  defineChildKey,
);

export const airflowReadings = sqliteTable(
  'airflow_readings',
  {
    ...childColumns,
    fanId: text().notNull(),
    location: text().notNull(),
    roomKind: text().$type<AirflowReading['roomKind']>().notNull(),
    direction: text().$type<AirflowReading['direction']>().notNull(),
    requiredLps: real(),
    measuredLps: real(),
    backgroundLps: real(),
    inputUnit: text().$type<AirflowReading['inputUnit']>().notNull(),
  },
  defineChildKey,
);

export const treatments = sqliteTable(
  'treatments',
  {
    ...childColumns,
    roomId: text(),
    area: text().notNull(),
    method: text().notNull(),
    product: text().notNull(),
    lengthM: real(),
    replasterHeightM: real(),
  },
  defineChildKey,
);

export const costLines = sqliteTable(
  'cost_lines',
  { ...childColumns, ...priceItemColumns, quantityThousandths: integer().notNull() },
  defineChildKey,
);

export const photos = sqliteTable(
  'photos',
  {
    ...childColumns,
    roomId: text(),
    defectId: text(),
    filePath: text().notNull(),
    printImagePath: text().notNull(),
    thumbnailPath: text().notNull(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    caption: text().notNull(),
    annotations: text({ mode: 'json' }).$type<Photo['annotations']>().notNull(),
    takenAt: text().notNull(),
  },
  defineChildKey,
);

export const signatures = sqliteTable(
  'signatures',
  {
    ...childColumns,
    role: text().$type<Signature['role']>().notNull(),
    signerName: text().notNull(),
    imagePath: text().notNull(),
    signedAt: text().notNull(),
    strokes: text({ mode: 'json' }).$type<Signature['strokes']>().notNull(),
    signedTemplate: text({ mode: 'json' }).$type<Signature['signedTemplate']>(),
    editableFields: text({ mode: 'json' }).$type<Signature['editableFields']>().notNull(),
  },
  defineChildKey,
);

export const documentEquipment = sqliteTable(
  'document_equipment',
  { ...childColumns, ...equipmentColumns },
  defineChildKey,
);
