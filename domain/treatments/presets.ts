/** `label` fits a chip, and `value` is what the certificate prints. */
export const TREATMENT_METHODS = [
  { label: 'Injected DPC', value: 'Injected damp-proof course' },
  { label: 'Replastering', value: 'Salt-resistant replastering' },
  { label: 'Membrane', value: 'Cavity drain membrane' },
  { label: 'Tanking', value: 'Tanking slurry' },
  { label: 'Repointing', value: 'Repointing' },
  { label: 'Water repellent', value: 'Masonry water repellent' },
  { label: 'Mould treatment', value: 'Mould wash and protective coating' },
  { label: 'Timber treatment', value: 'Timber preservative treatment' },
];

export const USUAL_GUARANTEE_YEARS = [5, 10, 20, 30];

export const STANDARD_AFTERCARE = [
  'Treated walls dry slowly: allow about a month for every 25 mm of thickness, with gentle heating and ventilation.',
  'Until they are dry, decorate only with a breathable matt paint, and brush off any salts without wetting them.',
  'Keep outside ground at least 150 mm below the damp-proof course, and keep gutters, drains and air bricks clear.',
].join(' ');
