import { z } from 'zod';
import { idSchema, listKeys } from '@/domain/primitives';

export const VENTILATION_PURPOSE_LABELS = {
  installation: 'Installation',
  inspection: 'Inspection',
  performance: 'Performance test',
} as const;
export type VentilationPurpose = keyof typeof VENTILATION_PURPOSE_LABELS;

export const INSTALL_TYPE_LABELS = {
  new: 'New',
  replacement: 'Replacement',
  inspection: 'Inspection',
} as const;

/** Every system except `intermittent` is continuous. */
export const FAN_SYSTEM_LABELS = {
  intermittent: 'Intermittent',
  continuous: 'Continuous (dMEV)',
  centralExtract: 'Central extract (MEV)',
  heatRecovery: 'Heat recovery (MVHR)',
} as const;
export type FanSystem = keyof typeof FAN_SYSTEM_LABELS;

export const ROOM_KIND_LABELS = {
  kitchenWithHood: 'Kitchen, hood ducted outside',
  kitchen: 'Kitchen',
  utility: 'Utility room',
  bathroom: 'Bathroom',
  wc: 'WC',
  other: 'Other room',
} as const;
export type RoomKind = keyof typeof ROOM_KIND_LABELS;

export const AIRFLOW_DIRECTION_LABELS = { extract: 'Extract', supply: 'Supply' } as const;
export type AirflowDirection = keyof typeof AIRFLOW_DIRECTION_LABELS;

export const AIRFLOW_UNIT_LABELS = { lps: 'l/s', m3h: 'm³/h' } as const;
export type AirflowUnit = keyof typeof AIRFLOW_UNIT_LABELS;

export const INSTALLATION_CHECK_LABELS = {
  doorUndercuts: 'Door undercuts, 10 mm above the finished floor',
  backgroundVentilators: 'Background ventilators',
  flexibleDuct: 'Flexible duct taut and at most 1.5 m',
  ductInsulation: 'Duct insulation',
  controls: 'Controls',
  noise: 'Noise',
  instructions: 'Instructions handed over',
} as const;
export type InstallationCheck = keyof typeof INSTALLATION_CHECK_LABELS;

export const CHECK_RESULT_LABELS = { pass: 'Pass', fail: 'Fail', notApplicable: 'N/A' } as const;
export type CheckResult = keyof typeof CHECK_RESULT_LABELS;

/** One terminal of a fan. Rates are stored in l/s, and null is a blank measurement. */
const airflowReadingSchema = z.object({
  id: idSchema,
  location: z.string(),
  roomKind: z.enum(listKeys(ROOM_KIND_LABELS)),
  direction: z.enum(listKeys(AIRFLOW_DIRECTION_LABELS)),
  requiredLps: z.number().nullable(),
  /** The boost rate of a continuous system. */
  measuredLps: z.number().nullable(),
  backgroundLps: z.number().nullable(),
  /** The unit in which the measurements were typed. */
  inputUnit: z.enum(listKeys(AIRFLOW_UNIT_LABELS)),
});
export type AirflowReading = z.infer<typeof airflowReadingSchema>;

export const fanSchema = z.object({
  id: idSchema,
  roomId: idSchema.nullable(),
  /** The equipment record that `make` and `model` were copied from. */
  equipmentId: idSchema.nullable(),
  make: z.string(),
  model: z.string(),
  location: z.string(),
  installType: z.enum(listKeys(INSTALL_TYPE_LABELS)),
  system: z.enum(listKeys(FAN_SYSTEM_LABELS)),
  airflowReadings: z.array(airflowReadingSchema),
});
export type Fan = z.infer<typeof fanSchema>;

export const DEFAULT_VENTILATION_STANDARD = 'Approved Document F, vol. 1';

export const ventilationSchema = z.object({
  purpose: z.enum(listKeys(VENTILATION_PURPOSE_LABELS)),
  /** The name of the standard that the required rates come from. */
  standard: z.string(),
  /** 0 is a dwelling with one habitable room. */
  bedroomCount: z.int().nullable(),
  floorAreaM2: z.number().nullable(),
  /** Filled in from `bedroomCount` and `floorAreaM2`, and editable. */
  wholeDwellingRateLps: z.number().nullable(),
  checklist: z.partialRecord(
    z.enum(listKeys(INSTALLATION_CHECK_LABELS)),
    z.enum(listKeys(CHECK_RESULT_LABELS)),
  ),
});
export type Ventilation = z.infer<typeof ventilationSchema>;
