import type { Tone } from '@/constants/theme';
import {
  CONDENSATION_RESULT_LABELS,
  CONDENSATION_TONES,
  type AirAssessment,
} from '@/domain/condensation/assessRoomAir';
import { getBandTone } from '@/domain/moisture/bandTones';
import { BAND_LABELS, type MoistureBand } from '@/domain/moisture/schema';
import {
  AIRFLOW_RESULT_LABELS,
  AIRFLOW_RESULT_TONES,
  type AirflowResult,
} from '@/domain/ventilation/results';
import { html, type Html } from './html';
import { preventPageBreaks } from './section';

const CIRCLE_PATH = 'M12 2a10 10 0 1 0 .01 0z';
const ICON_PATHS = {
  pass: `${CIRCLE_PATH}M7.5 12.5l3 3 6-7`,
  fail: `${CIRCLE_PATH}M8.5 8.5l7 7m0-7l-7 7`,
  incomplete: `${CIRCLE_PATH}M12 7v6m0 3.5v.5`,
  guarantee: 'M12 2l8 3.5v6c0 5-3.5 9-8 10.5-4.5-1.5-8-5.5-8-10.5v-6zM8.5 12l2.5 2.5 4.5-5',
};

export function renderChip(label: string, tone: Tone): Html {
  return html`<span class="chip ${tone}">${label}</span>`;
}

export function renderBandChip(band: MoistureBand | null): Html | null {
  return band && renderChip(BAND_LABELS[band], getBandTone(band));
}

export function renderCondensationChip(assessment: AirAssessment | null): Html | null {
  const result = assessment?.surface?.result;
  return result ? renderChip(CONDENSATION_RESULT_LABELS[result], CONDENSATION_TONES[result]) : null;
}

export function renderAirflowChip(result: AirflowResult): Html {
  return renderChip(AIRFLOW_RESULT_LABELS[result], AIRFLOW_RESULT_TONES[result]);
}

interface Banner {
  icon: keyof typeof ICON_PATHS;
  tone: Tone;
  title: string;
  message: string;
}

export function renderBanner({ icon, tone, title, message }: Banner): Html {
  return preventPageBreaks(
    html`<div class="banner ${tone}">
      <svg viewBox="0 0 24 24"><path d="${ICON_PATHS[icon]}" /></svg>
      <strong>${title}</strong>
      <span>${message}</span>
    </div>`,
  );
}

export function renderChecklist(items: { label: string; chip: Html }[]): Html | null {
  const rows = items.map(({ label, chip }) => html`<div><span>${label}</span>${chip}</div>`);
  return rows.length === 0 ? null : preventPageBreaks(html`<div class="checklist">${rows}</div>`);
}
