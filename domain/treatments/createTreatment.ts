import type { Treatment } from './schema';

/** One job usually repeats one treatment, so the method, product and height follow `previous`. */
export function createTreatment(id: string, previous?: Treatment): Treatment {
  return {
    id,
    roomId: null,
    area: '',
    method: previous?.method ?? '',
    product: previous?.product ?? '',
    lengthM: null,
    replasterHeightM: previous?.replasterHeightM ?? null,
  };
}
