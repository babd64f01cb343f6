import { assessRoomAir } from '@/domain/condensation/assessRoomAir';
import {
  describeAirAssessment,
  listCalculatedFigures,
  listMeasuredFigures,
} from '@/domain/condensation/describeAir';
import type { OutsideAir, RoomAir } from '@/domain/condensation/schema';
import { renderFacts } from '../html/facts';
import { html, type Html } from '../html/html';
import { preventPageBreaks } from '../html/section';
import { renderCondensationChip } from '../html/status';

const COLUMN_COUNTS = { narrow: 4, wide: 7 };

export function renderRoomAir(
  air: RoomAir,
  outsideAir: OutsideAir,
  width: keyof typeof COLUMN_COUNTS,
): Html | null {
  const assessment = assessRoomAir(air, outsideAir);
  const figures = renderFacts(
    [...listMeasuredFigures(air), ...(assessment ? listCalculatedFigures(assessment) : [])],
    COLUMN_COUNTS[width],
  );
  if (figures === null) return null;
  return preventPageBreaks(
    figures,
    assessment &&
      html`<p>${renderCondensationChip(assessment)} ${describeAirAssessment(assessment)}</p>`,
  );
}
