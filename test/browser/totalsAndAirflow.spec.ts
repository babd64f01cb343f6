import { expect, test } from '@playwright/test';
import { downloadFile, openApp, waitForPdfPreview } from '@/dev/automation/appActions';
import { createControlSteps } from '@/dev/automation/controlSteps';
import { readPdfText } from '@/test/support/browser/readPdfText';

test('prints VAT totals on a condition report and a failed fan on a certificate', async ({
  page,
}) => {
  const { fillFields, getControl, pressButton, selectOption, selectTab } = createControlSteps(page);

  async function startDocument(typeLabel) {
    await pressButton('New');
    await page.getByRole('dialog').getByRole('button', { name: typeLabel }).click();
  }

  async function readSharedPdf() {
    await pressButton('Preview PDF');
    await waitForPdfPreview(page);
    return readPdfText((await downloadFile(getControl('button', 'Share'))).bytes);
  }

  await openApp(page);
  await selectOption('Yes');
  await fillFields({
    'Company name': 'Example Damp Ltd',
    'Engineer name': 'S. Sample',
    'VAT number': 'GB123456789',
  });
  await pressButton('Save and start');

  await test.step('total £100 and £50 with VAT at 20 %', async () => {
    await startDocument('Condition report');
    await selectTab('Costs');
    for (const priceText of ['100', '£50']) {
      await pressButton('Add line');
      await fillFields({ Description: 'Replaster', 'Unit price, net': priceText });
      await pressButton('Save line');
    }

    expect(await readSharedPdf()).toContain(
      'Net £150.00 VAT at 20 % £30.00 Total £180.00 VAT number GB123456789',
    );
  });

  await test.step('fail a fan that measures 12 l/s against 15 l/s', async () => {
    await openApp(page);
    await startDocument('Ventilation certificate');
    await selectTab('Ventilation');
    await pressButton('Add fan');
    await selectOption('Bathroom');
    await fillFields({ Measured: '12' });
    await pressButton('Save fan');

    const pdfText = await readSharedPdf();
    expect(pdfText).toContain('15 l/s 12.0 l/s Fail');
    expect(pdfText).toContain('Fail The fan is below its required rate.');
  });
});
