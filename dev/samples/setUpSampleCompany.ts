import { COMPANY_ID, ENGINEER_ID, STANDARD_VAT_RATE_PERCENT } from '@/domain/company/schema';
import type { Services } from '@/services/createServices';
import { buildSampleEquipment, PRICE_ITEMS } from './sampleCatalog';
import { SIGNATURE_CAPTURES, storeBrandGraphic } from './sampleImages';

/** Completes setup as a fictional firm, with its equipment, price list and saved signature. */
export async function setUpSampleCompany(services: Services): Promise<void> {
  const { catalog, device, profile, signatures } = services;
  await profile.completeSetup({
    company: {
      id: COMPANY_ID,
      name: 'Example Damp Ltd',
      address: '1 Sample Street, York YO1 7HH',
      phone: '01632 960123',
      email: 'office@example.com',
      isVatRegistered: true,
      vatNumber: 'GB 999 9999 73',
      showVatNumber: true,
      defaultVatRatePercent: STANDARD_VAT_RATE_PERCENT,
      logoPath: await storeBrandGraphic(services, 'logo'),
      accreditations: [
        { name: 'Sample Surveyors’ Guild', badgePath: await storeBrandGraphic(services, 'badge') },
        { name: 'Example Trade Scheme', badgePath: null },
      ],
      brandColor: '#134686',
    },
    engineer: { id: ENGINEER_ID, name: 'Sam Sample', qualification: 'CSTDB', savedSignature: null },
  });
  await signatures.saveEngineerSignature(SIGNATURE_CAPTURES.engineer);
  for (const value of buildSampleEquipment(device.clock.getCurrentTime())) {
    await catalog.saveItem({ kind: 'equipment', value });
  }
  for (const value of Object.values(PRICE_ITEMS)) {
    await catalog.saveItem({ kind: 'priceItem', value });
  }
}
