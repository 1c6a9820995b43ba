import { captureScreen, test } from '../support/screenshot-test';

test('search', async ({ page, phone, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await page.getByRole('button', { name: 'Search' }).click();
  await captureScreen(page, 'search-start');

  await page.getByRole('searchbox').fill('selvedge');
  await page.getByText(/results in your courses/).waitFor();
  await captureScreen(page, 'search');

  await page.getByRole('searchbox').fill('crinoline hoop');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'search-no-match');

  await phone.setNetwork('offline');
  await page.getByRole('searchbox').fill('selvedge');
  await page.getByText('Not downloaded').first().waitFor();
  await captureScreen(page, 'search-offline');
});

test('search without the text of PDFs', async ({ page, phone, demoStudent }) => {
  await page.route(/variant=text/, (route) => route.abort());
  await phone.launchAppAs(demoStudent);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('bias');
  await page.getByText(/searchable yet/).waitFor();
  await captureScreen(page, 'search-missing-pdfs');
});
