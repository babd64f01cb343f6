import { expect, test } from '@playwright/test';
import { createSurveySteps } from '@/test/support/browser/surveySteps';

test('reports a mould risk and a failed bathroom fan in a flat', async ({ page }) => {
  const survey = createSurveySteps(page);
  await survey.startSurvey('Flat 3, Sample Court');

  await test.step('record the air inside and outside', async () => {
    await survey.selectTab('Readings');
    await survey.pressButton('Add room');
    await survey.saveRoom('Bedroom', '3.6', '3.1');
    await survey.recordAir('Add air conditions in Bedroom', {
      'Air temperature': '20',
      Humidity: '65',
      'Coldest surface': '16.5',
    });
    await survey.recordAir('Outside air', { 'Air temperature': '5', Humidity: '85' });
  });

  await test.step('test the bathroom fan', async () => {
    await survey.pressButton('Add fan');
    await survey.selectOption('Bathroom');
    await survey.fillFields({ Measured: '4' });
    await survey.pressButton('Save fan');
  });

  const pdfText = (await survey.issueSurvey()).join(' ');

  for (const expectedText of [
    'Mould risk',
    '13.2 °C',
    '778 Pa',
    'The coldest surface is 3.3 °C above dew point, but the humidity there is 81 %',
  ]) {
    expect(pdfText).toContain(expectedText);
  }
  expect(pdfText).toMatch(/Bathroom.*15 l\/s 4\.0 l\/s Fail/);
});
