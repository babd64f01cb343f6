import { createRoom } from '@/domain/document/createDraft';
import { PRICE_ITEMS } from '../sampleCatalog';
import type { SampleJob } from '../sampleJob';
import {
  buildCostLine,
  buildDefect,
  buildDoor,
  buildFan,
  buildMarker,
  buildReadings,
  buildRectangle,
  buildWindow,
} from './jobParts';

/** A flat with a mould risk in a cold corner and a failed bathroom fan. Its rooms are not arranged. */
export const FLAT_SURVEY: SampleJob = {
  type: 'dampSurvey',
  photos: [
    {
      imageName: 'mouldyCorner',
      roomId: 'bedroom',
      defectId: 'bedroom-mould',
      caption: 'Mould in the north-east corner',
    },
    {
      imageName: 'extractorFan',
      roomId: 'bathroom',
      defectId: 'weak-fan',
      caption: 'Dust in the fan grille',
    },
  ],
  content: {
    customerName: 'Łukasz Sample',
    customerPhone: '07700 900456',
    customerEmail: 'lukasz@example.com',
    propertyLine1: 'Flat 2, Tŷ Gwyn',
    propertyLine2: '9 Sample Road',
    town: 'Chester',
    postcode: 'CH1 3AE',
    meterId: 'pin-meter',
    instrumentId: 'anemometer',
    dampTypes: ['condensation'],
    findings:
      'The mould in the bedroom grows where humid air meets a cold corner. The bathroom fan moves about a quarter of the air that it should, so moisture spreads through the flat. The walls themselves are dry.',
    recommendations:
      'Replace the bathroom fan and test its airflow, then clean and treat the mould. If it returns next winter, consider insulating the corner.',
    inspection: {
      purpose: 'The landlord asked for the cause of mould reported in the bedroom.',
      weather: 'Cold and overcast',
      occupancy: 'Occupied and furnished',
      construction: '1960s first-floor flat with unfilled cavity walls.',
      limitations: '',
    },
    outsideAir: { temperatureC: 5, relativeHumidityPercent: 85 },
    rooms: [
      createRoom({
        id: 'bedroom',
        name: 'Bedroom',
        storey: 1,
        air: { temperatureC: 20, relativeHumidityPercent: 65, surfaceTemperatureC: 16.5 },
        plan: buildRectangle(3.6, 3, {
          openings: [buildWindow(0, 0.9, 1.4), buildDoor(2, 0.3)],
          markers: [buildMarker('corner', 3.2, 0.4)],
        }),
      }),
      createRoom({
        id: 'bathroom',
        name: 'Bathroom',
        storey: 1,
        plan: buildRectangle(1.8, 2.2, {
          openings: [buildDoor(2, 0.2)],
          markers: [buildMarker('bath-wall', 1.4, 0.4)],
        }),
      }),
    ],
    readings: [
      ...buildReadings(
        'corner',
        { roomId: 'bedroom', location: 'North-east corner' },
        { 2200: 15.5 },
      ),
      ...buildReadings(
        'bath-wall',
        { roomId: 'bathroom', location: 'Beside the bath', material: 'Tile', scale: 'relative' },
        { 1000: 120 },
      ),
    ],
    defects: [
      buildDefect({
        id: 'bedroom-mould',
        roomId: 'bedroom',
        cause: 'condensation',
        severity: 'high',
        description:
          'Mould covers about half a square metre where the outside walls meet the ceiling.',
        action: 'Clean and treat the mould, then redecorate.',
      }),
      buildDefect({
        id: 'weak-fan',
        roomId: 'bathroom',
        cause: 'condensation',
        severity: 'medium',
        description: 'The fan runs but extracts only 4 l/s. The room has no window.',
        action: 'Replace it with a fan of at least 15 l/s that has an overrun timer.',
      }),
    ],
    fans: [
      buildFan(
        { id: 'bathroom-fan', roomId: 'bathroom', location: 'Bathroom', model: 'Axial 100' },
        [{ roomKind: 'bathroom', measuredLps: 4 }],
      ),
    ],
    costLines: [buildCostLine(PRICE_ITEMS.fan, 1), buildCostLine(PRICE_ITEMS.mould, 1)],
  },
};
