import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Document } from '@/domain/document/schema';

export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    type: text().$type<Document['type']>().notNull(),
    status: text().$type<Document['status']>().notNull(),
    reference: text().notNull(),
    sequenceNumber: integer().notNull(),
    revision: integer().notNull(),
    originalId: text().notNull(),
    saveToken: text().notNull(),
    searchText: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    issuedAt: text(),
    voidedAt: text(),
    voidReason: text().notNull(),
    customerName: text().notNull(),
    customerPhone: text().notNull(),
    customerEmail: text().notNull(),
    propertyLine1: text().notNull(),
    propertyLine2: text().notNull(),
    town: text().notNull(),
    postcode: text().notNull(),
    lat: real(),
    lng: real(),
    propertyType: text().$type<Document['propertyType']>().notNull(),
    inspectionDate: text().notNull(),
    vatRatePercent: real().notNull(),
    coverPhotoId: text(),
    meterId: text(),
    instrumentId: text(),
    findings: text().notNull(),
    recommendations: text().notNull(),
    dampTypes: text({ mode: 'json' }).$type<Document['dampTypes']>().notNull(),
    inspection: text({ mode: 'json' }).$type<Document['inspection']>().notNull(),
    outsideAir: text({ mode: 'json' }).$type<Document['outsideAir']>().notNull(),
    exteriorChecklist: text({ mode: 'json' }).$type<Document['exteriorChecklist']>().notNull(),
    certificate: text({ mode: 'json' }).$type<Document['certificate']>().notNull(),
    ventilation: text({ mode: 'json' }).$type<Document['ventilation']>().notNull(),
    issuedPdf: text({ mode: 'json' }).$type<Document['issuedPdf']>(),
    issuedBranding: text({ mode: 'json' }).$type<Document['issuedBranding']>(),
  },
  (table) => [
    // Holds every filtered column, so a search scans this index and reads only the matching rows.
    index('documents_list').on(
      table.updatedAt,
      table.id,
      table.type,
      table.status,
      table.searchText,
    ),
    index('documents_reference').on(table.reference),
    index('documents_revisions').on(table.originalId, table.revision),
  ],
);

/** A row exists from a draft's first unsaved change until the draft is saved. */
export const autosaves = sqliteTable('autosaves', {
  documentId: text()
    .primaryKey()
    .references(() => documents.id, { onDelete: 'cascade' }),
  schemaVersion: integer().notNull(),
  /** Null once recovery has saved it. The row then only drives the recovery banner. */
  document: text({ mode: 'json' }).$type<Document>(),
});
