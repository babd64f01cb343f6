import { LIMITS } from '@/constants/limits';
import type { DocumentEdit } from '@/domain/document/edits';
import { formatReference } from '@/domain/document/reference';
import type { Services } from '@/services/createServices';
import { compact, maxBy, omit } from 'es-toolkit';
import { SIGNATURE_CAPTURES } from '@/dev/samples/sampleImages';
import { DOCUMENT_TYPE, type ArchiveModel, type DocumentModel } from './archiveModel';

const MAX_DOCUMENT_COUNT = 6;
/** Makes a save span many database pages. */
const TEXT_REPEAT_COUNT = 2_000;
const CAPTURE = SIGNATURE_CAPTURES.engineer;

const BLANK_DRAFT = {
  status: 'draft',
  findings: '',
  photoCount: 0,
  signatureCount: 0,
  hasPdf: false,
} as const;

/** One user action. `documentId` is the id of the document that the step was listed for. */
export interface Step {
  name: string;
  expected: ArchiveModel;
  run(services: Services, documentId: string): Promise<unknown>;
}

function getReference(document: Pick<DocumentModel, 'sequenceNumber' | 'revision'>): string {
  return formatReference({ ...document, type: DOCUMENT_TYPE });
}

/** Adds `draft` under the first unused reference that incrementing `counterName` reaches. */
function addDraft(
  model: ArchiveModel,
  draft: DocumentModel,
  counterName: 'sequenceNumber' | 'revision',
): ArchiveModel {
  const reference = getReference(draft);
  if (model.usedReferences.includes(reference)) {
    return addDraft(model, { ...draft, [counterName]: draft[counterName] + 1 }, counterName);
  }
  return {
    documents: { ...model.documents, [reference]: draft },
    usedReferences: [...model.usedReferences, reference],
  };
}

export function buildCreateStep(model: ArchiveModel): Step {
  return {
    name: 'create',
    expected: addDraft(model, { ...BLANK_DRAFT, sequenceNumber: 1, revision: 0 }, 'sequenceNumber'),
    run: ({ drafts }) => drafts.createDraft(DOCUMENT_TYPE),
  };
}

async function editText({ editorSession }: Services, id: string, findings: string): Promise<void> {
  const edit: DocumentEdit = {
    kind: 'updateFields',
    changes: {
      customerName: 'Mrs J. Example',
      propertyLine1: '14 Sample Street',
      postcode: 'YO10 4AB',
      findings,
      recommendations: findings.repeat(TEXT_REPEAT_COUNT),
    },
  };
  await editorSession.openDocument(id);
  await editorSession.editDocument(id, edit);
}

async function importPhoto({ device, media }: Services, documentId: string): Promise<void> {
  const uri = device.fileStore.getCacheUri('picked.png');
  await device.fileStore.writeBase64(uri, CAPTURE.pngBase64);
  const target = { documentId, roomId: null, defectId: null };
  const [failure] = await media.importPhotos(target, [{ uri, takenAt: null }]);
  if (failure) throw failure.error;
}

function signDocument({ signatures }: Services, documentId: string): Promise<void> {
  return signatures.signDocument(documentId, {
    role: 'engineer',
    signerName: 'S. Sample',
    capture: CAPTURE,
    template: { wording: '', terms: '' },
  });
}

/** Returns the steps that are valid for `document`. A step that edits text writes `findings`. */
export function listSteps(model: ArchiveModel, document: DocumentModel, findings: string): Step[] {
  const reference = getReference(document);
  const documents = Object.values(model.documents);
  const isDraft = document.status === 'draft';
  const revisions = documents.filter((other) => other.sequenceNumber === document.sequenceNumber);
  const hasDraftRevision = revisions.some(({ status }) => status === 'draft');
  // Revise copies the latest issued revision, whichever revision it is called on.
  const latestRevision = maxBy(revisions, ({ revision }) => revision) ?? document;
  const updateModel = (changes: Partial<DocumentModel>): ArchiveModel => ({
    ...model,
    documents: { ...model.documents, [reference]: { ...document, ...changes } },
  });

  return compact<Step | false>([
    documents.length < MAX_DOCUMENT_COUNT
      ? buildCreateStep(model)
      : {
          name: 'delete',
          expected: { ...model, documents: omit(model.documents, [reference]) },
          run: (services, id) => services.documents.deleteDocument(id),
        },
    isDraft && {
      name: 'autosave',
      expected: updateModel({ findings }),
      run: (services, id) => editText(services, id, findings),
    },
    isDraft && {
      name: 'save',
      expected: updateModel({ findings }),
      async run(services, id) {
        await editText(services, id, findings);
        await services.editorSession.closeDocument(id);
      },
    },
    isDraft &&
      document.photoCount < LIMITS.photoCount && {
        name: 'photo import',
        expected: updateModel({ photoCount: document.photoCount + 1 }),
        run: importPhoto,
      },
    isDraft && { name: 'sign', expected: updateModel({ signatureCount: 1 }), run: signDocument },
    isDraft &&
      document.findings !== '' &&
      document.signatureCount > 0 && {
        name: 'issue',
        expected: updateModel({ status: 'issued', hasPdf: true }),
        run: ({ issue }, id) => issue.issueDocument(id),
      },
    !hasDraftRevision && {
      name: 'revise',
      expected: addDraft(
        model,
        { ...latestRevision, status: 'draft', signatureCount: 0, hasPdf: false },
        'revision',
      ),
      run: ({ drafts }, id) => drafts.reviseDocument(id),
    },
  ]);
}
