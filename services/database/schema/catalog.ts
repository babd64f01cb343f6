import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Company, Engineer } from '@/domain/company/schema';
import type { Equipment } from '@/domain/equipment/schema';
import type { Phrase } from '@/domain/phrases/schema';
import type { Template } from '@/domain/templates/schema';

export const companies = sqliteTable('companies', {
  id: text().$type<Company['id']>().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  phone: text().notNull(),
  email: text().notNull(),
  isVatRegistered: integer({ mode: 'boolean' }).notNull(),
  vatNumber: text().notNull(),
  showVatNumber: integer({ mode: 'boolean' }).notNull(),
  defaultVatRatePercent: real().notNull(),
  logoPath: text(),
  accreditations: text({ mode: 'json' }).$type<Company['accreditations']>().notNull(),
  brandColor: text().notNull(),
});

export const engineers = sqliteTable('engineers', {
  id: text().$type<Engineer['id']>().primaryKey(),
  name: text().notNull(),
  qualification: text().notNull(),
  savedSignature: text({ mode: 'json' }).$type<Engineer['savedSignature']>(),
});

export const equipmentColumns = {
  kind: text().$type<Equipment['kind']>().notNull(),
  make: text().notNull(),
  model: text().notNull(),
  serial: text().notNull(),
  calibrationDate: text(),
  calibrationCertRef: text().notNull(),
  wmeThresholds: text({ mode: 'json' }).$type<Equipment['wmeThresholds']>(),
  relativeThresholds: text({ mode: 'json' }).$type<Equipment['relativeThresholds']>(),
  archived: integer({ mode: 'boolean' }).notNull(),
};

export const equipment = sqliteTable('equipment', { id: text().primaryKey(), ...equipmentColumns });

export const templates = sqliteTable('templates', {
  id: text().$type<Template['id']>().primaryKey(),
  wording: text().notNull(),
  terms: text().notNull(),
});

export const phrases = sqliteTable('phrases', {
  id: text().primaryKey(),
  category: text().$type<Phrase['category']>().notNull(),
  text: text().notNull(),
});

export const priceItemColumns = {
  description: text().notNull(),
  unit: text().notNull(),
  unitPricePence: integer().notNull(),
  vatApplies: integer({ mode: 'boolean' }).notNull(),
};

export const priceItems = sqliteTable('price_items', {
  id: text().primaryKey(),
  ...priceItemColumns,
});
