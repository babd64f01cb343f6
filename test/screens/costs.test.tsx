import { screen } from '@testing-library/react-native';
import { buildCostLine } from '@/test/builders/documentBuilders';
import { buildDampRoom } from '@/test/builders/planBuilders';
import {
  openDocument,
  pressButton,
  renderIssuedDocument,
  renderTab,
  selectOption,
  selectTab,
  toggleCheckbox,
  typeText,
} from '@/test/support/editorActions';

function renderOneLine(content = {}) {
  return renderTab('Costs', { costLines: [buildCostLine()], ...content });
}

async function saveLineToPriceList(checkboxName) {
  await toggleCheckbox(checkboxName);
  await pressButton('Save line');
}

test('adds a line from a quantity and a price as people type them', async () => {
  await renderTab('Costs');

  await pressButton('Add line');
  await typeText('Description', 'Tanking');
  await selectOption('m²');
  await typeText('Quantity', '2,5');
  await typeText('Unit price, net', '£1,250.50');
  await pressButton('Save line');

  expect(await screen.findByText('2.5 m² × £1,250.50')).toBeOnTheScreen();
});

test('does not take a blank price for zero', async () => {
  await renderTab('Costs');

  await pressButton('Add line');
  await typeText('Description', 'Tanking');
  await pressButton('Save line');

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
});

test('charges no VAT on a line that is marked as exempt', async () => {
  await renderOneLine();

  await pressButton(/Replastering/);
  await toggleCheckbox('VAT applies');
  await pressButton('Save line');

  expect(await screen.findByLabelText('Total £100.00')).toBeOnTheScreen();
});

test('recalculates the total at a typed VAT rate', async () => {
  await renderOneLine();

  await pressButton(/Change the VAT rate/);
  await typeText('VAT rate', '17.5');
  await pressButton('Save rate');

  expect(await screen.findByLabelText('Total £117.50')).toBeOnTheScreen();
});

test('refuses a VAT rate above 100', async () => {
  await renderOneLine();

  await pressButton(/Change the VAT rate/);
  await typeText('VAT rate', '120');
  await pressButton('Save rate');

  expect(await screen.findByText('Enter a number from 0 to 100')).toBeOnTheScreen();
});

test('takes the length of a damp segment as the quantity', async () => {
  await renderOneLine({ rooms: [buildDampRoom([2.45])] });

  await pressButton(/Replastering/);
  await pressButton('2.45 m · Living room, wall A');
  await pressButton('Save line');

  expect(await screen.findByText('2.45 m × £100.00')).toBeOnTheScreen();
});

test('restores the earlier price when an edit is discarded', async () => {
  await renderOneLine();

  await pressButton(/Replastering/);
  await typeText('Unit price, net', '5');
  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('1 × £100.00')).toBeOnTheScreen();
});

test('leaves no line behind when a new one is discarded', async () => {
  await renderTab('Costs');

  await pressButton('Add line');
  await typeText('Description', 'Tanking');
  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('No costs yet')).toBeOnTheScreen();
});

test('brings a removed line back with Undo', async () => {
  await renderOneLine();
  await pressButton(/Replastering/);
  await pressButton('Remove line');
  await screen.findByText('No costs yet');

  await pressButton('Undo');

  expect(await screen.findByText('Replastering')).toBeOnTheScreen();
});

test('keeps a half-typed line when the app is killed with its sheet open', async () => {
  const { relaunchApp } = await renderTab('Costs');
  await pressButton('Add line');
  await typeText('Description', 'Tanking to cel');

  await relaunchApp();
  await openDocument('DS-0001');
  await selectTab('Costs');

  expect(await screen.findByText('Tanking to cel')).toBeOnTheScreen();
});

test('fills a new line from a line that was saved to the price list', async () => {
  await renderOneLine();
  await pressButton(/Replastering/);
  await saveLineToPriceList('Save to price list');

  await pressButton('From price list');
  await pressButton(/Replastering/);
  await pressButton('Save line');

  expect(await screen.findByLabelText('Net £200.00')).toBeOnTheScreen();
});

test('updates a listed price instead of listing it twice', async () => {
  await renderOneLine();
  await pressButton(/Replastering/);
  await saveLineToPriceList('Save to price list');

  await pressButton(/Replastering/);
  await typeText('Unit price, net', '110');
  await saveLineToPriceList('Update the price list');
  await pressButton('From price list');

  expect(await screen.findByText('£110.00')).toBeOnTheScreen();
  expect(screen.queryByText('£100.00')).toBeNull();
});

test('shows the lines of an issued document as text', async () => {
  await renderTab('Costs', { costLines: [buildCostLine()] }, renderIssuedDocument);

  expect(await screen.findByText('Replastering')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Replastering|Add line|VAT/ })).toBeNull();
});
