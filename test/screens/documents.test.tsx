import { fireEvent, screen } from '@testing-library/react-native';
import { writeRecord } from '@/services/database/recordRepository';
import { buildSignature } from '@/test/builders/documentBuilders';
import { storeDraft, storeIssuedDocument } from '@/test/builders/storedDocuments';
import { pressButton, selectOption, typeText } from '@/test/support/editorActions';
import { expectListedReferences, renderMainTab } from '@/test/support/mainTabActions';

/** Lists the drafts VC-0001 and DS-0002, and the issued DS-0001, in that order. */
function renderThreeDocuments() {
  return renderMainTab('Documents', async (services, { clock }) => {
    await storeIssuedDocument(services);
    clock.advanceTime({ minutes: 1 });
    await storeDraft(services, { customerName: 'Siân O’Brien', postcode: 'SW1A 1AA' });
    clock.advanceTime({ minutes: 1 });
    await storeDraft(services, { type: 'ventCert' });
  });
}

async function openMenu(reference) {
  await fireEvent(await screen.findByRole('button', { name: new RegExp(reference) }), 'longPress');
}

test('lists the most recently edited document first', async () => {
  await renderThreeDocuments();

  await expectListedReferences(['VC-0001', 'DS-0002', 'DS-0001']);
});

test.each(["o'brien sian", 'sw1a1aa', 'ds-2'])('finds a document by %j', async (query) => {
  await renderThreeDocuments();

  await typeText('Search', query);

  await expectListedReferences(['DS-0002']);
});

test('filters by status and type together', async () => {
  await renderThreeDocuments();

  await selectOption('Drafts');
  await pressButton('Type');
  await selectOption(/Damp survey/);

  await expectListedReferences(['DS-0002']);
});

test('offers the whole list when nothing matches', async () => {
  await renderThreeDocuments();
  await typeText('Search', '%');

  await pressButton('Show all documents');

  await expectListedReferences(['VC-0001', 'DS-0002', 'DS-0001']);
});

test('shows why a search failed, and retries it', async () => {
  const { device } = await renderThreeDocuments();
  await screen.findByLabelText('Search');
  device.onOperation = ({ target }) => {
    if (target.includes('search_text')) throw new Error('disk I/O error');
  };
  await typeText('Search', 'brien');
  await screen.findByText(/disk I\/O error/);
  device.onOperation = null;

  await pressButton('Try again');

  await expectListedReferences(['DS-0002']);
});

test('loads the next page at the end of the list', async () => {
  await renderMainTab('Documents', async (services, { clock }) => {
    for (let index = 0; index < 31; index += 1) {
      await storeDraft(services);
      clock.advanceTime({ minutes: 1 });
    }
  });

  await fireEvent.scroll(await screen.findByLabelText('Document list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 2500 },
      contentSize: { height: 3000, width: 400 },
      layoutMeasurement: { height: 900, width: 400 },
    },
  });

  expect(await screen.findByText(/DS-0001/)).toBeOnTheScreen();
});

test('lists a new draft although a filter was active when it was created', async () => {
  await renderThreeDocuments();
  await selectOption('Issued');
  await pressButton('New');
  await pressButton(/Condition report/);
  await screen.findByRole('tab', { name: 'Property' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /CR-0001/ })).toBeOnTheScreen();
});

test('opens a duplicate with the same customer and the next reference', async () => {
  await renderThreeDocuments();
  await openMenu('DS-0002');

  await pressButton(/Duplicate/);
  await screen.findByText('Duplicate DS-0002?');
  await pressButton(/Duplicate/);

  expect(await screen.findByLabelText('Customer name')).toHaveDisplayValue('Siân O’Brien');
  expect(screen.getByText(/DS-0003/)).toBeOnTheScreen();
});

test('deletes a document after confirmation', async () => {
  await renderThreeDocuments();
  await openMenu('DS-0002');

  await pressButton(/Delete/);
  await screen.findByText('Delete DS-0002?');
  await pressButton(/Delete/);

  await expectListedReferences(['VC-0001', 'DS-0001']);
});

test('keeps a document when its deletion is cancelled', async () => {
  await renderThreeDocuments();
  await openMenu('DS-0002');

  await pressButton(/Delete/);
  await pressButton('Cancel');

  await expectListedReferences(['VC-0001', 'DS-0002', 'DS-0001']);
});

test('marks a document superseded once its revision is issued', async () => {
  await renderMainTab('Documents', async (services) => {
    const original = await storeIssuedDocument(services);
    const { id } = await services.drafts.reviseDocument(original.id);
    await services.editorSession.updateDocument(id, (draft) => ({
      ...draft,
      signatures: [buildSignature()],
    }));
    await services.issue.issueDocument(id);
  });

  expect(await screen.findByRole('button', { name: /Superseded/ })).toHaveTextContent(
    /DS-0001(?!-R1)/,
  );
});

test('flags both issued documents that share a reference', async () => {
  await renderMainTab('Documents', async (services) => {
    const value = { ...(await storeIssuedDocument(services)), id: 'other', originalId: 'other' };
    await services.database.runTransaction((transaction) =>
      writeRecord(transaction, { kind: 'document', value }),
    );
  });

  expect(await screen.findAllByText('Duplicate reference')).toHaveLength(2);
});
