import { DAMP_TYPE_LABELS, type DampType } from './schema';

/** Returns, for example, "Rising damp · Condensation". */
export function formatDampTypes(dampTypes: DampType[]): string {
  return dampTypes.map((dampType) => DAMP_TYPE_LABELS[dampType]).join(' · ');
}
