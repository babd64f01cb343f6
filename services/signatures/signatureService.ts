import type { SignatureImage, SignatureRole } from '@/domain/signatures/schema';
import type { TemplateText } from '@/domain/templates/schema';
import type { SignatureCapture } from '@/services/device/nativeViews';
import type { EditorSession } from '@/services/documents/editorSession';
import { AppError } from '@/services/errors';
import type { ProfileService } from '@/services/records/profileService';
import type { ServiceContext } from '@/services/serviceContext';

interface SigningRequest {
  role: SignatureRole;
  signerName: string;
  capture: SignatureCapture;
  /** The wording and terms that the signer was shown. A customer's signature stores them. */
  template: TemplateText;
}

export interface SignatureService {
  /** Replaces any signature of the same role. Resolves once the document is written. */
  signDocument(documentId: string, request: SigningRequest): Promise<void>;
  /** Signs as the engineer, with the image that `saveEngineerSignature` stored. */
  applySavedSignature(documentId: string): Promise<void>;
  saveEngineerSignature(capture: SignatureCapture): Promise<void>;
  /** Documents that carry the saved signature keep it. */
  deleteEngineerSignature(): Promise<void>;
}

interface Dependencies {
  editorSession: EditorSession;
  profile: ProfileService;
}

interface SignatureContent extends SignatureImage {
  role: SignatureRole;
  signerName: string;
  signedTemplate: TemplateText | null;
}

export function createSignatureService(
  { device, files, createId }: ServiceContext,
  { editorSession, profile }: Dependencies,
): SignatureService {
  async function storeImage({ pngBase64, strokes }: SignatureCapture): Promise<SignatureImage> {
    const imagePath = await files.reservePath('signatures', 'png');
    await device.fileStore.writeBase64(files.getUri(imagePath), pngBase64);
    return { imagePath, strokes };
  }

  function addSignature(documentId: string, content: SignatureContent): Promise<void> {
    const signedAt = device.clock.getCurrentTime().toISOString();
    return editorSession.editDocument(documentId, {
      kind: 'addSignature',
      signature: { ...content, id: createId(), signedAt },
    });
  }

  return {
    async signDocument(documentId, { role, signerName, capture, template }) {
      await addSignature(documentId, {
        ...(await storeImage(capture)),
        role,
        signerName: signerName.trim(),
        signedTemplate: role === 'customer' ? template : null,
      });
    },
    async applySavedSignature(documentId) {
      const { engineer } = await profile.getProfile();
      if (engineer.savedSignature === null) {
        throw new AppError('engineer.savedSignature is null.', 'You have no saved signature yet.');
      }
      await addSignature(documentId, {
        ...engineer.savedSignature,
        role: 'engineer',
        signerName: engineer.name,
        signedTemplate: null,
      });
    },
    saveEngineerSignature: async (capture) =>
      profile.updateEngineer({ savedSignature: await storeImage(capture) }),
    deleteEngineerSignature: () => profile.updateEngineer({ savedSignature: null }),
  };
}
