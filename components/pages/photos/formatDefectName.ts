import { CAUSE_LABELS, type Defect } from '@/domain/findings/schema';

export function formatDefectName({ cause, description }: Defect): string {
  return (cause ? CAUSE_LABELS[cause] : description.trim()) || 'No description';
}
