import { buildCompany, buildProfile } from '@/test/builders/catalogBuilders';
import { createTestServices } from '@/test/support/createTestServices';

test('refuses to save a company whose logo file has been deleted', async () => {
  const { services } = await createTestServices();
  await services.profile.completeSetup(buildProfile());

  const result = services.profile.saveCompany(buildCompany({ logoPath: 'branding/deleted.png' }));

  await expect(result).rejects.toThrow('names the missing file branding/deleted.png');
});
