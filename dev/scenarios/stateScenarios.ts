import {
  BLANK_COMPANY,
  BLANK_ENGINEER,
  convertToCompany,
  getVatDefaults,
} from '@/domain/company/profileForm';
import { interceptOperations } from '@/dev/fakes/interceptOperations';
import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import {
  seedDraftAtPhotoLimit,
  seedLongTextDrafts,
  seedSampleDrafts,
} from '@/dev/samples/seedDrafts';
import type { Scenario } from './scenario';

const DOCUMENT_LIST_PATTERN = /^select .* from "documents" .*order by/;
const OTHER_READ_PATTERN = /^select .* from "(rooms|equipment|templates|phrases|price_items)"/;

function rejectRead(): Promise<never> {
  return Promise.reject(new Error('Error code 10: disk I/O error'));
}

function interceptReads(
  sqlPattern: RegExp,
  interceptRead: () => Promise<never>,
): Scenario['overrideAdapters'] {
  return (device) => ({
    openSqlConnection: async () =>
      interceptOperations(await device.openSqlConnection(), ({ target }) =>
        sqlPattern.test(target) ? interceptRead() : undefined,
      ),
  });
}

const DRAFT_SCENARIOS: Omit<Scenario, 'seedData'>[] = [
  {
    name: 'drafts',
    description: 'A draft of each type. It starts quickly, because it prints no PDF.',
  },
  {
    name: 'list-pending',
    description: 'The document list never loads.',
    overrideAdapters: interceptReads(DOCUMENT_LIST_PATTERN, createPendingPromise),
  },
  {
    name: 'list-failure',
    description: 'The document list cannot be read.',
    overrideAdapters: interceptReads(DOCUMENT_LIST_PATTERN, rejectRead),
  },
  {
    name: 'read-pending',
    description: 'Documents, equipment, wording, phrases and prices never load.',
    overrideAdapters: interceptReads(OTHER_READ_PATTERN, createPendingPromise),
  },
  {
    name: 'read-failure',
    description: 'Documents, equipment, wording, phrases and prices cannot be read.',
    overrideAdapters: interceptReads(OTHER_READ_PATTERN, rejectRead),
  },
  {
    name: 'render-error',
    description: 'The Subscription screen throws while it renders.',
    overrideAdapters: ({ entitlements }) => ({
      entitlements: Object.defineProperty({ ...entitlements }, 'storeDetails', {
        get() {
          throw new Error('Simulated render error.');
        },
      }),
    }),
  },
];

export const STATE_SCENARIOS: Scenario[] = [
  {
    name: 'no-documents',
    description: 'Only the required fields of setup have been filled in.',
    seedData: ({ profile }) =>
      profile.completeSetup({
        company: convertToCompany({
          ...BLANK_COMPANY,
          ...getVatDefaults(false),
          name: 'Example Damp Ltd',
        }),
        engineer: { ...BLANK_ENGINEER, name: 'Sam Sample' },
      }),
  },
  {
    name: 'long-text',
    description: 'Every name runs to several lines and holds a 58-letter word.',
    seedData: seedLongTextDrafts,
  },
  {
    name: 'photo-limit',
    description: 'A draft holds as many photos as it can.',
    seedData: seedDraftAtPhotoLimit,
  },
  ...DRAFT_SCENARIOS.map((scenario): Scenario => ({ ...scenario, seedData: seedSampleDrafts })),
];
