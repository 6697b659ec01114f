import { screen, waitFor } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { pressButton, renderApp } from '../../../../test/renderApp';

async function openChecklist({ isPremium }) {
  const { adapters } = await renderApp({ isPremium, records: [buildApplication()] });
  await pressButton(/^Next: Save your visa records/);
  return adapters;
}

test('shares a dated PDF', async () => {
  const { share } = await openChecklist({ isPremium: true });

  await pressButton('Export PDF');

  await waitFor(() =>
    expect(share.sharedFiles).toMatchObject([
      { fileName: 'Document summary 2027-01-08.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('opens the Paywall for a free account', async () => {
  const { print } = await openChecklist({ isPremium: false });

  await pressButton('Export PDF');

  expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  expect(print.renderPdf).not.toHaveBeenCalled();
});

test('says so when the PDF cannot be made', async () => {
  const { print } = await openChecklist({ isPremium: true });
  print.renderPdf.mockRejectedValue({ code: 'print_failed' });

  await pressButton('Export PDF');

  expect(await screen.findByText(/^We could not make the PDF/)).toBeOnTheScreen();
});
