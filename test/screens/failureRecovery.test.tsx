import { screen } from '@testing-library/react-native';
import { buildRoom } from '@/test/builders/documentBuilders';
import {
  openDocument,
  pressButton,
  renderDraft,
  selectTab,
  typeText,
} from '@/test/support/editorActions';
import { setAppState } from '@/test/support/systemEvents';

test('keeps the text of a focused field when the app is swiped away', async () => {
  const { relaunchApp } = await renderDraft();
  await typeText('Town', 'Ripon');

  await setAppState('inactive');
  await relaunchApp();

  await pressButton('Resume');
  expect(await screen.findByLabelText('Town')).toHaveDisplayValue('Ripon');
});

test('opens no second database connection when Android recreates the activity', async () => {
  const { device, remountApp } = await renderDraft();
  const openSqlConnection = jest.spyOn(device, 'openSqlConnection');

  await remountApp();
  await openDocument('DS-0001');

  expect(openSqlConnection).not.toHaveBeenCalled();
});

test('keeps typed text when Android recreates the activity', async () => {
  const { remountApp } = await renderDraft();
  await typeText('Address', '14 Albion Terrace');

  await remountApp();

  expect(await screen.findByText('14 Albion Terrace')).toBeOnTheScreen();
});

test('saves on Retry after a full disk', async () => {
  const { device, relaunchApp } = await renderDraft();
  device.isDiskFull = true;
  await typeText('Address', '14 Albion Terrace');
  await pressButton('Save');
  await screen.findByText('DS-0001 · Not saved');

  device.isDiskFull = false;
  await pressButton('Retry');
  await screen.findByText(/^DS-0001 · Saved/);
  await relaunchApp();

  expect(await screen.findByText('14 Albion Terrace')).toBeOnTheScreen();
});

test('keeps the records of a database that failed to open', async () => {
  const { device, killApp, relaunchApp } = await renderDraft({
    propertyLine1: '14 Albion Terrace',
  });
  await killApp();
  device.onOperation = () => {
    throw new Error('file is not a database');
  };
  await relaunchApp();
  await screen.findByText('Your records couldn’t be opened');

  device.onOperation = null;
  await pressButton('Try again');

  expect(await screen.findByText('14 Albion Terrace')).toBeOnTheScreen();
});

test('keeps the draft after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderDraft({ rooms: [buildRoom({ plan: { walls: null } })] });
  await typeText('Town', 'Ripon');

  await selectTab('Rooms');
  await screen.findByText('That screen couldn’t be shown');
  await pressButton('Try again');

  await openDocument('DS-0001');
  expect(await screen.findByLabelText('Town')).toHaveDisplayValue('Ripon');
});
