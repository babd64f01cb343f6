import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/theme';
import type { DocumentType } from '@/domain/document/documentTypes';
import type { DocumentStatus } from '@/domain/document/schema';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  dampSurvey: 'home-search-outline',
  dampCert: 'shield-check-outline',
  ventCert: 'fan',
  conditionReport: 'clipboard-list-outline',
};

export const STATUS_TONES: Record<DocumentStatus, Tone> = {
  draft: 'warning',
  issued: 'success',
  void: 'neutral',
};
