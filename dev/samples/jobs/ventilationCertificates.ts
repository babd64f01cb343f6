import { calculateWholeDwellingRate } from '@/domain/ventilation/requiredRates';
import { DEFAULT_VENTILATION_STANDARD } from '@/domain/ventilation/schema';
import type { SampleJob } from '../sampleJob';
import { buildFan } from './jobParts';

/** Three intermittent fans, one of which fails. */
export const EXTRACT_FAN_CERTIFICATE: SampleJob = {
  type: 'ventCert',
  photos: [],
  content: {
    customerName: 'Example Lettings',
    customerPhone: '01632 960456',
    customerEmail: 'lettings@example.com',
    propertyLine1: 'Flat 3, Example Court',
    town: 'Leeds',
    postcode: 'LS6 2QT',
    instrumentId: 'anemometer',
    recommendations:
      'Replace the crushed flexible duct above the bathroom with rigid duct, then test again.',
    fans: [
      buildFan({ id: 'kitchen', location: 'Kitchen', model: 'Axial 150', installType: 'new' }, [
        { roomKind: 'kitchen', measuredLps: 64 },
      ]),
      buildFan({ id: 'bathroom', location: 'Bathroom', model: 'Axial 100' }, [
        { roomKind: 'bathroom', measuredLps: 12 },
      ]),
      buildFan(
        { id: 'utility', location: 'Utility room', model: 'Axial 125', installType: 'replacement' },
        [{ roomKind: 'utility', measuredLps: 31.5 }],
      ),
    ],
  },
};

const DWELLING = { bedroomCount: 3, floorAreaM2: 96 };
const SUPPLY = { roomKind: 'other', direction: 'supply' } as const;

/** A new heat recovery system that passes. */
export const HEAT_RECOVERY_CERTIFICATE: SampleJob = {
  type: 'ventCert',
  photos: [],
  content: {
    customerName: 'Sample Homes Ltd',
    customerEmail: 'site@example.com',
    propertyLine1: 'Plot 7, Sample Meadows',
    town: 'Harrogate',
    postcode: 'HG2 7SW',
    instrumentId: 'anemometer',
    ventilation: {
      ...DWELLING,
      purpose: 'installation',
      standard: DEFAULT_VENTILATION_STANDARD,
      wholeDwellingRateLps: calculateWholeDwellingRate(DWELLING),
      checklist: {
        doorUndercuts: 'pass',
        backgroundVentilators: 'notApplicable',
        flexibleDuct: 'pass',
        ductInsulation: 'pass',
        controls: 'pass',
        noise: 'pass',
        instructions: 'pass',
      },
    },
    fans: [
      buildFan(
        {
          id: 'unit',
          location: 'Loft',
          model: 'HR 300',
          installType: 'new',
          system: 'heatRecovery',
        },
        [
          { roomKind: 'kitchen', measuredLps: 17.5, backgroundLps: 13.5 },
          { roomKind: 'bathroom', measuredLps: 14, backgroundLps: 11 },
          { roomKind: 'wc', measuredLps: 9.5, backgroundLps: 7.5 },
          {
            ...SUPPLY,
            location: 'Living room',
            requiredLps: 13,
            measuredLps: 15,
            backgroundLps: 12,
          },
          { ...SUPPLY, location: 'Bedroom 1', requiredLps: 9, measuredLps: 11, backgroundLps: 8.5 },
          { ...SUPPLY, location: 'Bedroom 2', requiredLps: 7, measuredLps: 8, backgroundLps: 6.5 },
          { ...SUPPLY, location: 'Bedroom 3', requiredLps: 6, measuredLps: 7, backgroundLps: 5.5 },
        ],
      ),
    ],
  },
};
