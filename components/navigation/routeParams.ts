import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { DocumentType, EditorTab } from '@/domain/document/documentTypes';
import type { ScannedRoom } from '@/domain/settings/schema';
import type { RequiredField, SignatureRole } from '@/domain/signatures/schema';

export type MainTabParams = {
  Documents: undefined;
  Equipment: undefined;
  Settings: undefined;
};

export type EditorTabParams = Record<EditorTab, { focusField?: RequiredField } | undefined>;

export type RootStackParams = {
  Setup: undefined;
  Main: NavigatorScreenParams<MainTabParams> | undefined;

  Editor: { documentId: string } & Partial<NavigatorScreenParams<EditorTabParams>>;
  // These routes are pushed above `Editor` and act on its open document.
  Room: { roomId: string };
  PlanEditor: { roomId: string; scannedRoom?: ScannedRoom; readingIdToPlace?: string };
  Arrange: { storey: number };
  PhotoViewer: { photoId: string };
  PhotoAnnotation: { photoId: string };
  Signature: { role: SignatureRole };

  Preview: { documentId: string };
  Issued: { documentId: string };

  EquipmentForm: { equipmentId?: string };
  CompanyProfile: undefined;
  EngineerProfile: undefined;
  SavedSignature: undefined;
  Templates: undefined;
  TemplateEditor: { type: DocumentType };
  TemplatePreview: { type: DocumentType; wording: string; terms: string };
  Phrases: undefined;
  PriceList: undefined;
  ReferenceNumbers: undefined;
  Privacy: undefined;
  Backup: undefined;
  /** Without `uri`, the screen asks the user to pick a backup file. */
  Restore: { uri?: string };
  Sync: undefined;
  Subscription: undefined;
};

export interface RouteProps<Name extends keyof RootStackParams> {
  route: RouteProp<RootStackParams, Name>;
}
