import { PRICE_ITEMS } from '../sampleCatalog';
import type { SampleJob } from '../sampleJob';
import { buildCostLine, buildDefect } from './jobParts';
import { TERRACE_READINGS, TERRACE_ROOMS } from './terraceRooms';

export const TERRACE_FINDINGS = [
  buildDefect({
    id: 'bridged-course',
    roomId: 'living-room',
    cause: 'bridgedDpc',
    severity: 'high',
    description:
      'Staining and blown plaster reach about 600 mm above the floor around the bay. The readings fall with height, and the skirting is wet enough to decay. The paving outside covers the slate damp-proof course along the same length.',
    action:
      'Lower the paving to 150 mm below the damp-proof course. Let the wall dry, then replaster in lime and replace the skirting.',
  }),
  buildDefect({
    id: 'chimney-salts',
    roomId: 'dining-room',
    cause: 'salts',
    severity: 'low',
    description:
      'A brown patch with white salts sits above the fireplace, while the base of the wall is dry. This points to salts from the old flue, which draw moisture from the air, and not to rising damp.',
    action: 'Remove the affected plaster, fit a meshed membrane and replaster.',
  }),
  buildDefect({
    id: 'kitchen-condensation',
    roomId: 'kitchen',
    cause: 'condensation',
    severity: 'medium',
    description:
      'Black mould is growing in the cold outside corner and water is running down the window. The room has solid outside walls and no extractor fan.',
    action:
      'Fit an extractor fan of at least 60 l/s, ducted outside, then clean and treat the mould.',
  }),
  buildDefect({
    id: 'raised-paving',
    exteriorElement: 'groundLevels',
    cause: 'bridgedDpc',
    severity: 'high',
    description:
      'The front paving lies about 75 mm above the damp-proof course and falls towards the house. It also covers part of an air brick.',
    action: 'Lower the paving, form a gravel margin and clear the air brick.',
  }),
];

/** A Victorian terrace with a bridged damp-proof course, chimney salts and kitchen condensation. */
export const TERRACE_SURVEY: SampleJob = {
  type: 'dampSurvey',
  photos: [
    { imageName: 'terrace', caption: 'Front of the house' },
    {
      imageName: 'raisedPath',
      defectId: 'raised-paving',
      caption: 'Paving over the air brick',
      annotations: [{ shape: 'circle', start: { x: 0.36, y: 0.6 }, end: { x: 0.65, y: 0.6 } }],
    },
    {
      imageName: 'tideMark',
      roomId: 'living-room',
      defectId: 'bridged-course',
      caption: 'Tide mark in the bay',
      annotations: [{ shape: 'arrow', start: { x: 0.76, y: 0.1 }, end: { x: 0.6, y: 0.3 } }],
    },
    {
      imageName: 'chimneyBreast',
      roomId: 'dining-room',
      defectId: 'chimney-salts',
      caption: 'Salts above the fireplace',
    },
    {
      imageName: 'mouldyCorner',
      roomId: 'kitchen',
      defectId: 'kitchen-condensation',
      caption: 'Mould in the outside corner',
    },
    {
      imageName: 'wetWindow',
      roomId: 'kitchen',
      defectId: 'kitchen-condensation',
      caption: 'Condensation on the window',
    },
  ],
  content: {
    customerName: 'Mrs J. Example',
    customerPhone: '07700 900123',
    customerEmail: 'j.example@example.com',
    propertyLine1: '14 Example Terrace',
    town: 'York',
    postcode: 'YO10 4AB',
    coverPhotoId: 'terrace',
    meterId: 'pin-meter',
    dampTypes: ['penetrating', 'condensation'],
    findings:
      'The front wall of the living room is wet at low level because the paving outside bridges the damp-proof course. Nothing suggests that the course itself has failed. There is also condensation in the kitchen, and a patch of old flue salts in the dining room.',
    recommendations:
      'Lower the front paving first, and allow the wall about three months to dry before replastering. An injected damp-proof course is not needed.\n\nThe kitchen fan can be fitted at once. While the skirting is off, lift a floorboard in the bay so that the joist ends can be checked.',
    inspection: {
      purpose: 'The owner asked for the cause of staining in the living room before redecorating.',
      weather: 'Dry, after overnight rain',
      occupancy: 'Occupied and furnished',
      construction:
        'Victorian mid-terrace with solid brick walls, a slate roof and suspended timber floors.',
      limitations:
        'Floorboards were not lifted, so the floor void was not seen. Kitchen units hid part of the rear wall. The roof was viewed from the ground.',
    },
    outsideAir: { temperatureC: 6, relativeHumidityPercent: 82 },
    exteriorChecklist: {
      roof: 'satisfactory',
      gutters: 'satisfactory',
      walls: 'satisfactory',
      groundLevels: 'defective',
      dampProofCourse: 'notInspected',
      airBricks: 'defective',
    },
    rooms: TERRACE_ROOMS,
    readings: TERRACE_READINGS,
    defects: TERRACE_FINDINGS,
    costLines: [
      buildCostLine(PRICE_ITEMS.lowerPath, 4.5),
      buildCostLine(PRICE_ITEMS.replaster, 6.4),
      buildCostLine(PRICE_ITEMS.skirting, 5.3),
      buildCostLine(PRICE_ITEMS.membrane, 2),
      buildCostLine(PRICE_ITEMS.fan, 1),
      buildCostLine(PRICE_ITEMS.mould, 1),
      buildCostLine(PRICE_ITEMS.permit, 1),
    ],
  },
};
