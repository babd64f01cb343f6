import type { Document } from '@/domain/document/schema';
import { EXTERIOR_ELEMENT_LABELS, EXTERIOR_RESULT_LABELS } from '@/domain/findings/schema';
import { EXTERIOR_RESULT_TONES } from '@/domain/findings/tones';
import { listKeys } from '@/domain/primitives';
import { listSectionDefects, renderDefect } from './defects';
import { renderSection, type Blocks } from '../html/section';
import { renderChecklist, renderChip } from '../html/status';

export function renderExterior(document: Document): Blocks {
  const items = listKeys(EXTERIOR_ELEMENT_LABELS).flatMap((element) => {
    const result = document.exteriorChecklist[element];
    if (result === undefined) return [];
    return {
      label: EXTERIOR_ELEMENT_LABELS[element],
      chip: renderChip(EXTERIOR_RESULT_LABELS[result], EXTERIOR_RESULT_TONES[result]),
    };
  });
  return renderSection('Outside the property', [
    renderChecklist(items),
    listSectionDefects(document, 'exterior').map((defect) => renderDefect(defect, document)),
  ]);
}
