import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakePdf } from '@dev/fakes/device/pdf-viewer-page';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { fillField, pressButton } from '@dev/testing/user-actions';
import { PdfReader } from './PdfReader';

const HANDBOOK = { pageTexts: ['Contents', 'The true bias', 'Seams', 'Hemming a bias skirt'] };

async function renderReader({ document = HANDBOOK, ...props } = {}) {
  const session = await openTestSession();
  await session.device.fileSystem.writeFile('handbook.pdf', createFakePdf(document));
  await renderComponent(<PdfReader path="handbook.pdf" title="Handbook" {...props} />, session);
  return session;
}

async function searchDocument(text) {
  await pressButton('Find in this PDF');
  fireEvent.changeText(await screen.findByPlaceholderText('Find in this PDF'), text);
}

async function enterPageNumber(text) {
  await pressButton('Go to page');
  await fillField('Page number', text);
  await pressButton('Go');
}

const sendHostEvent = (event) => fireEventAsync(screen.getByTestId('pdf-host'), 'event', event);

describe('pages', () => {
  it('opens at the start page', async () => {
    await renderReader({ startPageNumber: 3 });

    expect(await screen.findByText('3 / 4')).toBeVisible();
  });

  it('reports the page that the scrubber moves to', async () => {
    const onPageChange = jest.fn();
    await renderReader({ onPageChange });

    fireEvent(await screen.findByRole('adjustable', { name: 'Page' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(onPageChange).toHaveBeenLastCalledWith(2);
  });

  it('goes to a typed page number', async () => {
    await renderReader();

    await enterPageNumber(' 3 ');

    expect(await screen.findByText('Seams')).toBeVisible();
  });

  it.each(['5', '0', '1.5', ''])('names the valid range for page number %j', async (text) => {
    await renderReader();

    await enterPageNumber(text);

    expect(await screen.findByText('Enter a number from 1 to 4.')).toBeVisible();
  });

  it('reopens at the current page after the viewer page restarts', async () => {
    await renderReader();
    await screen.findByText('Contents');
    await sendHostEvent({ type: 'pageChanged', pageNumber: 3 });

    await sendHostEvent({ type: 'ready' });

    expect(await screen.findByText('Seams')).toBeVisible();
  });
});

describe('find', () => {
  it('ignores spaces around the query', async () => {
    await renderReader();

    await searchDocument(' bias  ');

    expect(await screen.findByText('Match 1 of 2')).toBeVisible();
  });

  it('steps to the next match', async () => {
    await renderReader({ startQuery: 'bias', startPageNumber: 2 });

    await pressButton('Next match');

    expect(await screen.findByText('On page 4')).toBeVisible();
  });

  it('searches for the start query from the start page', async () => {
    await renderReader({ startQuery: 'bias', startPageNumber: 4 });

    expect(await screen.findByText('Match 2 of 2')).toBeVisible();
  });

  it('stays on the start page when the start query cannot be highlighted there', async () => {
    await renderReader({ startQuery: 'bias', startPageNumber: 3 });
    await screen.findByText('Your search result is on this page');

    await pressButton('Done');

    expect(await screen.findByText('3 / 4')).toBeVisible();
  });

  it('leaves the start page once the query is edited', async () => {
    await renderReader({ startQuery: 'Seams', startPageNumber: 3 });

    fireEvent.changeText(screen.getByPlaceholderText('Find in this PDF'), 'bias');

    expect(await screen.findByText('On page 4')).toBeVisible();
  });

  it('reports a query without matches', async () => {
    await renderReader();

    await searchDocument('tweed');

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  it('returns to the scrubber at the page of the match', async () => {
    await renderReader();
    await searchDocument('Seams');
    await screen.findByText('Match 1 of 1');

    await pressButton('Done');

    expect(await screen.findByText('3 / 4')).toBeVisible();
  });
});

describe('failures', () => {
  it.each([
    ['password', 'It has a password. Open it in another app to enter it.'],
    ['damaged', 'The file is damaged, or isn’t a PDF.'],
  ])('explains the reason %s', async (failureReason, expectedText) => {
    await renderReader({ document: { failureReason } });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('reports a missing file', async () => {
    await renderReader({ path: 'deleted.pdf' });

    expect(await screen.findByText('The file is no longer on this phone.')).toBeVisible();
  });

  it('opens the document again on Retry', async () => {
    await renderReader();
    await screen.findByText('Contents');
    await sendHostEvent({ type: 'failed', reason: 'unknown' });

    await pressButton('Retry');

    expect(await screen.findByText('Contents')).toBeVisible();
  });
});

describe('other apps', () => {
  it('shares a copy that is named after the title', async () => {
    const { device } = await renderReader({ title: 'Week 1/2: 50% #3 é' });

    await pressButton('More options');
    await pressButton('Open in another app');

    await waitFor(() =>
      expect(device.sharing.sharedFiles).toMatchObject([
        { path: 'users/visitor/temporary/shared/Week 1-2 50% #3 é.pdf', mime: 'application/pdf' },
      ]),
    );
  });

  it.each([
    ['https://example.com/bias', 1],
    ['croquis://auth', 0],
  ])('opens the link %s %i times', async (url, expectedCount) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
    await renderReader();

    await sendHostEvent({ type: 'linkPressed', url });

    expect(openUrl).toHaveBeenCalledTimes(expectedCount);
  });
});
