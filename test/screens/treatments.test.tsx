import { fireEvent, screen } from '@testing-library/react-native';
import { buildSignature, buildTreatment } from '@/test/builders/documentBuilders';
import { buildDampRoom } from '@/test/builders/planBuilders';
import { pressButton, renderTab, selectOption, typeText } from '@/test/support/editorActions';

function renderCertificate(content = {}) {
  return renderTab('Treatments', { type: 'dampCert', ...content });
}

test('records a treatment with its method, product and extent', async () => {
  await renderCertificate();

  await pressButton('Add treatment');
  await typeText('Area treated', 'Hall');
  await selectOption('Tanking');
  await typeText('Product', 'Example slurry');
  await typeText('Length', '4,2');
  await typeText('Replaster height', '1.2');
  await pressButton('Save treatment');

  expect(await screen.findByRole('button', { name: /Hall/ })).toHaveTextContent(
    /Tanking slurry.*Example slurry.*4\.2 m long · replastered to 1\.2 m/,
  );
});

test('questions an ambiguous length', async () => {
  await renderCertificate({ treatments: [buildTreatment()] });

  await pressButton(/Front wall/);
  await typeText('Length', '1,250');
  await pressButton('Save treatment');

  expect(await screen.findByText(/This could mean 1\.25 or 1250/)).toBeOnTheScreen();
});

test('turns a damp segment into a treatment and stops offering it', async () => {
  await renderCertificate({ rooms: [buildDampRoom([2.45])] });

  await pressButton(/Living room, wall A/);
  await selectOption('Injected DPC');
  await pressButton('Save treatment');

  expect(await screen.findByText('2.45 m long')).toBeOnTheScreen();
  expect(screen.queryByText('Damp runs on the plan')).toBeNull();
});

test('starts a treatment with the product of the previous one', async () => {
  await renderCertificate({ treatments: [buildTreatment()] });

  await pressButton('Add treatment');

  expect(await screen.findByLabelText('Product')).toHaveDisplayValue('Example cream');
});

test('drops that product when another method is chosen', async () => {
  await renderCertificate({ treatments: [buildTreatment()] });

  await pressButton('Add treatment');
  await selectOption('Repointing');

  expect(screen.getByLabelText('Product')).toHaveDisplayValue('');
});

test('counts the guarantee from the completion date', async () => {
  await renderCertificate();

  await selectOption('20 years');
  await pressButton('Completion date');
  await fireEvent.changeText(screen.getByTestId('date-picker'), '2026-12-18');

  expect(await screen.findByText('20 years, until 18 December 2046')).toBeOnTheScreen();
});

test('takes a guarantee of any length', async () => {
  await renderCertificate();

  await selectOption('Other');
  await typeText('Length of guarantee', '25');

  expect(screen.getByText('25 years, until 8 January 2052')).toBeOnTheScreen();
});

test('fills the aftercare with the standard advice', async () => {
  await renderCertificate();

  await pressButton('Use standard advice');

  expect(screen.getByLabelText('Advice for the customer')).toHaveDisplayValue(
    /^Treated walls dry slowly/,
  );
});

test('shows the treatments as text once the customer has signed', async () => {
  await renderCertificate({
    treatments: [buildTreatment()],
    signatures: [buildSignature({ role: 'customer' })],
  });

  expect(await screen.findByText('Front wall')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Front wall|Add treatment/ })).toBeNull();
});

test('asks before closing a sheet whose only change is invalid text in a blank number field', async () => {
  await renderCertificate();
  await pressButton('Add treatment');
  await typeText('Length', '4..2');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
