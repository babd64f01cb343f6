import { getCalendarDate } from '@/domain/format/dates';
import type { SampleJob } from '../sampleJob';

export function buildDampCertificate(completionTime: Date): SampleJob {
  const injection = {
    roomId: null,
    method: 'Injected damp-proof course',
    product: 'Example DPC cream',
    replasterHeightM: 1.2,
  };
  return {
    type: 'dampCert',
    photos: [],
    content: {
      customerName: 'Mr A. O’Sample',
      customerPhone: '07700 900789',
      customerEmail: 'a.osample@example.com',
      propertyLine1: '8 Sample Row',
      town: 'Ripon',
      postcode: 'HG4 1PN',
      dampTypes: ['rising', 'relatedWork'],
      findings:
        'Salt-damaged plaster was removed, a new damp-proof course was injected and the walls were replastered.',
      treatments: [
        { ...injection, id: 'front-wall', area: 'Living room, front wall', lengthM: 4.2 },
        { ...injection, id: 'gable-wall', area: 'Hall, gable wall', lengthM: 5.6 },
        {
          id: 'chimney',
          roomId: null,
          area: 'Dining room, chimney',
          method: 'Meshed membrane',
          product: 'Example Mesh 3',
          lengthM: 1.4,
          replasterHeightM: 2.4,
        },
      ],
      certificate: {
        completionDate: getCalendarDate(completionTime),
        guaranteeYears: 20,
        surveyReference: 'DS-0036',
        aftercare:
          'Allow about one month of drying for each 25 mm of wall thickness. Use only a breathable emulsion for the first year, and brush off any salts while they are dry.',
      },
    },
  };
}
