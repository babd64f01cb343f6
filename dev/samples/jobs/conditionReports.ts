import { createRoom } from '@/domain/document/createDraft';
import { PRICE_ITEMS } from '../sampleCatalog';
import type { SampleJob } from '../sampleJob';
import { buildCostLine, buildDefect } from './jobParts';

export const HOUSE_CONDITION_REPORT: SampleJob = {
  type: 'conditionReport',
  photos: [
    { imageName: 'terrace', caption: 'Front of the house' },
    {
      imageName: 'leakingGutter',
      defectId: 'gutter',
      caption: 'Wet brickwork below the outlet',
      annotations: [{ shape: 'arrow', start: { x: 0.85, y: 0.36 }, end: { x: 0.6, y: 0.19 } }],
    },
    {
      imageName: 'ceilingStain',
      roomId: 'bedroom',
      defectId: 'ceiling',
      caption: 'Stain beside the rear wall',
    },
    { imageName: 'extractorFan', roomId: 'bathroom', defectId: 'fan', caption: 'Fan grille' },
    {
      imageName: 'wetWindow',
      roomId: 'bathroom',
      defectId: 'fan',
      caption: 'Mould on the window frame',
    },
    {
      imageName: 'newPlaster',
      roomId: 'hall',
      defectId: 'decoration',
      caption: 'Bare plaster in the hall',
    },
  ],
  content: {
    customerName: 'Ms P. Sample',
    customerPhone: '07700 900321',
    customerEmail: 'p.sample@example.com',
    propertyLine1: '27 Example Grove',
    town: 'London',
    postcode: 'SW1A 2ZZ',
    coverPhotoId: 'terrace',
    findings:
      'The house is in fair condition for its age. A leaking gutter is letting water into the back bedroom, and should be repaired before the next tenancy begins.',
    recommendations:
      'Repair the gutter first, and let the ceiling dry for four weeks before redecorating.',
    inspection: {
      purpose: 'A record of condition between tenancies.',
      weather: 'Light rain',
      occupancy: 'Vacant',
      construction: 'Two-storey terrace in solid brick, with a slate roof.',
      limitations: 'The loft hatch was painted shut, so the roof space was not seen.',
    },
    exteriorChecklist: { roof: 'satisfactory', gutters: 'defective', walls: 'satisfactory' },
    rooms: [
      createRoom({ id: 'hall', name: 'Hall' }),
      createRoom({ id: 'bedroom', name: 'Back bedroom', storey: 1 }),
      createRoom({ id: 'bathroom', name: 'Bathroom', storey: 1 }),
    ],
    defects: [
      buildDefect({
        id: 'gutter',
        exteriorElement: 'gutters',
        severity: 'high',
        description:
          'The rear gutter overflows at its outlet. The wall beneath is saturated and green with algae.',
        action: 'Clear the gutter and downpipe, and reseal the outlet.',
      }),
      buildDefect({
        id: 'ceiling',
        roomId: 'bedroom',
        severity: 'medium',
        description:
          'The ceiling has a water stain about 600 mm across, with flaking paint. It lies directly behind the leaking gutter.',
        action: 'Once it is dry, seal the stain and repaint the ceiling.',
      }),
      buildDefect({
        id: 'fan',
        roomId: 'bathroom',
        severity: 'medium',
        description: 'The extractor fan does not run, and there is mould on the window frame.',
        action: 'Replace the fan and clean the frame.',
      }),
      buildDefect({
        id: 'decoration',
        roomId: 'hall',
        severity: 'low',
        description: 'An earlier plaster repair is sound but has not been painted.',
        action: 'Paint with a breathable emulsion.',
      }),
    ],
    costLines: [
      buildCostLine(PRICE_ITEMS.gutter, 1),
      buildCostLine(PRICE_ITEMS.fan, 1),
      buildCostLine(PRICE_ITEMS.mould, 1),
      buildCostLine(
        {
          id: 'paint',
          description: 'Seal and repaint',
          unit: 'm²',
          unitPricePence: 1450,
          vatApplies: true,
        },
        18.5,
      ),
    ],
  },
};

export const WORKSHOP_CONDITION_REPORT: SampleJob = {
  type: 'conditionReport',
  photos: [],
  content: {
    customerName: 'Sample Estates',
    customerEmail: 'estates@example.com',
    propertyLine1: 'Unit 2, Sample Wharf',
    town: 'Selby',
    postcode: 'YO8 8AG',
    propertyType: 'commercial',
    defects: [
      buildDefect({
        id: 'roof-light',
        exteriorElement: 'roof',
        severity: 'medium',
        description: 'One roof light is cracked above the loading bay.',
        action: 'Replace the roof light.',
      }),
    ],
  },
};
