import { pick } from 'es-toolkit';
import type { Profile } from '@/domain/company/schema';
import type { PriceItem } from '@/domain/costs/schema';
import type { DocumentType } from '@/domain/document/documentTypes';
import type { Document } from '@/domain/document/schema';
import type { Equipment } from '@/domain/equipment/schema';
import type { Phrase } from '@/domain/phrases/schema';
import type { Settings } from '@/domain/settings/schema';
import type { TemplateText } from '@/domain/templates/schema';
import type { RecoveredDraft } from '@/services/database/autosaveRepository';
import {
  DOCUMENT_PAGE_SIZE,
  type DocumentCursor,
  type DocumentFilter,
  type DocumentSummary,
  type LaterRevision,
  type RevisionKey,
} from '@/services/database/documentListRepository';
import { servicesApi } from './servicesApi';

export const {
  useFindCustomersQuery,
  useFindLaterRevisionQuery,
  useGetDocumentQuery,
  useGetNextSequenceNumbersQuery,
  useGetProfileQuery,
  useGetSettingsQuery,
  useGetTemplateQuery,
  useListDocumentsInfiniteQuery,
  useListEquipmentQuery,
  useListPhrasesQuery,
  useListPriceItemsQuery,
  useListRecoveredDraftsQuery,
} = servicesApi.injectEndpoints({
  endpoints: (builder) => ({
    listDocuments: builder.infiniteQuery<DocumentSummary[], DocumentFilter, DocumentCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) =>
          page.length === DOCUMENT_PAGE_SIZE
            ? pick(page[page.length - 1], ['updatedAt', 'id'])
            : undefined,
      },
      query:
        ({ queryArg, pageParam }) =>
        (services) =>
          services.documents.listDocuments(queryArg, pageParam),
      providesTags: ['document'],
    }),
    getDocument: builder.query<Document, string>({
      query: (documentId) => (services) => services.documents.getDocument(documentId),
      providesTags: ['document'],
    }),
    findCustomers: builder.query<DocumentSummary[], { name: string; excludedId: string }>({
      query:
        ({ name, excludedId }) =>
        (services) =>
          services.documents.findCustomers(name, excludedId),
      providesTags: ['document'],
    }),
    findLaterRevision: builder.query<LaterRevision | null, RevisionKey>({
      query: (key) => (services) => services.documents.findLaterRevision(key),
      providesTags: ['document'],
    }),
    listRecoveredDrafts: builder.query<RecoveredDraft[], void>({
      query: () => (services) => services.documents.listRecoveredDrafts(),
      providesTags: ['autosave', 'document'],
    }),
    getProfile: builder.query<Profile | null, void>({
      query: () => (services) => services.profile.findProfile(),
      providesTags: ['company', 'engineer'],
    }),
    getSettings: builder.query<Settings, void>({
      query: () => (services) => services.settings.getSettings(),
      providesTags: ['settings'],
    }),
    getNextSequenceNumbers: builder.query<Record<DocumentType, number>, void>({
      query: () => (services) => services.settings.getNextSequenceNumbers(),
      providesTags: ['counter', 'document'],
    }),
    getTemplate: builder.query<TemplateText, DocumentType>({
      query: (type) => (services) => services.catalog.getTemplate(type),
      providesTags: ['template'],
    }),
    listEquipment: builder.query<Equipment[], void>({
      query: () => (services) => services.catalog.listItems('equipment'),
      providesTags: ['equipment'],
    }),
    listPhrases: builder.query<Phrase[], void>({
      query: () => (services) => services.catalog.listItems('phrase'),
      providesTags: ['phrase'],
    }),
    listPriceItems: builder.query<PriceItem[], void>({
      query: () => (services) => services.catalog.listItems('priceItem'),
      providesTags: ['priceItem'],
    }),
  }),
});
