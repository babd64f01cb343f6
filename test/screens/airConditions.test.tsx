import { screen } from '@testing-library/react-native';
import { buildRoom } from '@/test/builders/documentBuilders';
import { pressButton, renderTab, typeText } from '@/test/support/editorActions';

const ROOM_AIR = { temperatureC: 20, relativeHumidityPercent: 65, surfaceTemperatureC: 16.5 };

async function openRoomAirSheet() {
  await renderTab('Readings', { rooms: [buildRoom()] });
  await pressButton('Add air conditions in Living room');
}

test('shows a mould risk at 20 °C and 65 % with a 16.5 °C surface', async () => {
  await openRoomAirSheet();

  await typeText('Air temperature', '20');
  await typeText('Humidity', '65%');
  await typeText('Coldest surface', '16,5');
  await pressButton('Done');

  expect(await screen.findByText('Living room air')).toBeOnTheScreen();
  expect(screen.getByText('Mould risk')).toBeOnTheScreen();
});

test('keeps the sheet open on a humidity above 100 %', async () => {
  await openRoomAirSheet();

  await typeText('Humidity', '650');
  await pressButton('Done');

  expect(await screen.findByText('Enter a number from 1 to 100')).toBeOnTheScreen();
});

test('asks before Close drops text that is not a number', async () => {
  await openRoomAirSheet();

  await typeText('Humidity', '6o');
  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('takes an outside temperature below zero', async () => {
  await renderTab('Readings');

  await pressButton('Outside air');
  await typeText('Air temperature', '2.5');
  await pressButton('Change the sign of Air temperature');
  await pressButton('Done');

  expect(await screen.findByText('−2.5 °C')).toBeOnTheScreen();
});

test('shows the vapour pressure excess once the outside air is measured', async () => {
  await renderTab('Readings', { rooms: [buildRoom({ air: ROOM_AIR })] });

  await pressButton('Outside air');
  await typeText('Air temperature', '5');
  await typeText('Humidity', '85');
  await pressButton('Done');

  expect(await screen.findByText('778 Pa')).toBeOnTheScreen();
});
