import { expect, type Page } from '@playwright/test';
import { chooseFiles, downloadFile, drawSignature, openApp } from '@/dev/automation/appActions';
import { createControlSteps } from '@/dev/automation/controlSteps';
import { createPhotoFile } from '@/dev/automation/createPhotoFile';
import { readPdfPages } from './readPdfText';

interface FindingInput {
  cause: string;
  evidencePhrase: string;
  actionPhrase: string;
  priority: string;
}

/** Returns the steps with which a surveyor enters a damp survey on `page`. */
export function createSurveySteps(page: Page) {
  const controlSteps = createControlSteps(page);
  const { fillFields, getControl, pressButton, selectOption, selectTab } = controlSteps;

  async function startSurvey(address: string) {
    await openApp(page);
    await fillFields({ 'Company name': 'Example Damp Ltd', 'Engineer name': 'S. Sample' });
    await selectOption('No');
    await pressButton('Save and start');
    await pressButton('New');
    await pressButton(/Damp survey/);
    await fillFields({
      Address: address,
      Town: 'York',
      Postcode: 'YO10 4AB',
      'Customer name': 'Mrs J. Example',
    });
  }

  async function saveRoom(name: string, widthText: string, lengthText: string) {
    await selectOption(name);
    await fillFields({ Width: widthText, Length: lengthText });
    await pressButton('Save room');
  }

  /** Records `valueTexts` from 150 mm upwards, each with its digits and one tap. */
  async function recordProfile(location: string, valueTexts: string[]) {
    await pressButton(/^Add reading/);
    await pressButton('Choose a location');
    await selectOption(location);
    await selectOption('150 mm');
    await selectOption('Plaster');
    for (const valueText of valueTexts) {
      for (const key of valueText) await pressButton(key === '.' ? 'Decimal point' : key);
      await pressButton('Save and next');
    }
    await pressButton('Done');
  }

  async function recordAir(buttonName: string, textsByLabel: Record<string, string>) {
    await pressButton(buttonName);
    await fillFields(textsByLabel);
    await pressButton('Done');
  }

  async function insertPhrase(fieldLabel: string, searchText: string) {
    await pressButton(`Insert phrase: ${fieldLabel}`);
    await getControl('searchbox', 'Search phrases').fill(searchText);
    await pressButton(new RegExp(searchText));
  }

  async function completeFinding({ cause, evidencePhrase, actionPhrase, priority }: FindingInput) {
    await pressButton('Cause');
    await selectOption(cause);
    await insertPhrase('What was seen', evidencePhrase);
    await insertPhrase('Action', actionPhrase);
    await selectOption(priority);
    await pressButton('Add photo');
    await chooseFiles(getControl('button', 'Take photo'), await createPhotoFile());
    await expect(getControl('button', /^Photo \d/)).toBeVisible();
    await pressButton('Done');
  }

  /** Signs and issues the survey, and returns the text of each page of the shared PDF. */
  async function issueSurvey() {
    await selectTab('Signatures');
    await pressButton('Sign as engineer');
    await drawSignature(page);
    await pressButton('Accept');
    await pressButton('Issue');
    await pressButton('Issue now');
    const { bytes } = await downloadFile(getControl('button', 'Share'));
    return readPdfPages(bytes);
  }

  return {
    ...controlSteps,
    completeFinding,
    insertPhrase,
    issueSurvey,
    recordAir,
    recordProfile,
    saveRoom,
    startSurvey,
  };
}
