import { expect, test } from '@playwright/test';
import { createPlanTouch } from '@/dev/automation/planActions';
import { createSurveySteps } from '@/test/support/browser/surveySteps';

test('reports a terrace with a bridged damp-proof course, salts and condensation', async ({
  page,
}) => {
  test.slow();
  const survey = createSurveySteps(page);
  await survey.startSurvey('14 Example Terrace');

  await test.step('living room: a falling profile, placed on the plan', async () => {
    await survey.selectTab('Rooms');
    await survey.pressButton('Add room');
    await survey.saveRoom('Living room', '4.2', '3.4');
    await survey.pressButton(/^Living room/);
    await survey.recordProfile('Front wall', ['38.5', '26.5', '17.8', '11.2']);
    await survey.pressButton('Place pin 1');
    await createPlanTouch(page, 4.2).tapAt([1, 0.6]);
    await survey.pressButton('Save');
    await expect(survey.getControl('button', 'Edit plan')).toBeVisible();
    await expect(survey.getControl('button', 'Place pin 1')).toBeHidden();
  });

  await test.step('dining room: a salty chimney breast', async () => {
    await survey.pressButton('Add next room');
    await survey.saveRoom('Dining room', '3.8', '3.4');
    await survey.recordProfile('Chimney breast', ['12', '13', '18.6', '31']);
    await survey.pressButton('Add finding');
    await survey.completeFinding({
      cause: 'Salt contamination',
      evidencePhrase: 'chimney breast',
      actionPhrase: 'salt-resistant',
      priority: 'Routine',
    });
  });

  await test.step('kitchen: condensation', async () => {
    await survey.pressButton('Add next room');
    await survey.saveRoom('Kitchen', '3.2', '3');
    await survey.recordAir('Add air conditions in Kitchen', {
      'Air temperature': '20',
      Humidity: '65',
      'Coldest surface': '12',
    });
    await survey.pressButton('Add finding');
    await survey.completeFinding({
      cause: 'Condensation',
      evidencePhrase: 'Black spot mould',
      actionPhrase: 'humidity sensor',
      priority: 'Soon',
    });
    await survey.pressButton('Back');
  });

  await test.step('outside: ground above the damp-proof course', async () => {
    await survey.selectTab('Findings');
    await survey.getControl('radiogroup', 'Ground levels').getByText('Defective').click();
    await survey.pressButton('Add as a finding: Ground levels');
    await survey.completeFinding({
      cause: 'Bridged damp-proof course',
      evidencePhrase: 'outside ground',
      actionPhrase: 'Lower the outside ground',
      priority: 'Urgent',
    });
  });

  await test.step('inspection details and cost', async () => {
    await survey.fillFields({ Construction: 'Victorian terrace' });
    await survey.toggleCheckbox('Solid brick');
    await survey.insertPhrase('Limitations', 'non-invasive');
    await survey.selectTab('Costs');
    await survey.pressButton('Add line');
    await survey.fillFields({ Description: 'Lower the front path', 'Unit price, net': '270' });
    await survey.pressButton('Save line');
  });

  const pageTexts = await survey.issueSurvey();

  for (const expectedText of [
    'Ground levels Bridged damp-proof course Urgent',
    'Kitchen Condensation Soon',
    'Dining room Salt contamination Routine',
    '£270.00',
  ]) {
    expect(pageTexts[0]).toContain(expectedText);
  }
  for (const expectedText of [
    'Victorian terrace, solid brick',
    'The inspection was visual and non-invasive.',
    '38.5 %WME',
    '1,500 mm',
    'salts from past coal fires',
    'The coldest surface is 1.2 °C below dew point, so water condenses on it.',
    'Photo 3',
  ]) {
    expect(pageTexts.join(' ')).toContain(expectedText);
  }
});
