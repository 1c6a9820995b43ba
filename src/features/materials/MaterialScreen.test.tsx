import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestCourse, createTestFile, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { renderMaterial, renderModuleWithMaterials } from '@dev/testing/render-material';
import { pressButton } from '@dev/testing/user-actions';

const LESSON = { type: 'text', title: 'Why bias garments grow', body: 'Let it hang.' };
const LONG_LESSON = {
  ...LESSON,
  body: Array.from({ length: 5000 }, (_, index) => `- Pin the seam ${1000 + index}\n`).join(''),
};
const LINK = { type: 'link', title: 'Study collection', url: 'https://example.com/dresses' };

describe('a material', () => {
  it('shows its module and its position in it', async () => {
    await renderMaterial(LESSON, LINK);

    expect(screen.getByRole('heading', { name: 'Working on the bias' })).toBeOnTheScreen();
    expect(screen.getByText('Material 1 of 2')).toBeOnTheScreen();
  });

  it('opens the next material on Next', async () => {
    await renderMaterial(LESSON, LINK);

    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Study collection' })).toBeOnTheScreen();
  });

  it('returns to the module after the last material', async () => {
    const app = await renderMaterial(LESSON);

    await pressButton('Done');

    expect(app.getCurrentRoute().name).toBe('Module');
  });

  it('is reported as removed when the course no longer has it', async () => {
    const app = await renderModuleWithMaterials([LESSON]);

    await app.openMaterial({ materialId: randomUUID() });

    expect(await screen.findByText('This material was removed')).toBeOnTheScreen();
  });

  it('opens after a retry when its course failed to load', async () => {
    const api = createTestApi();
    const course = createTestCourse(api, { modules: [{ materials: [LESSON] }] });
    const params = { courseId: course.id, materialId: course.modules[0].materials[0].id };
    const endFault = api.failRequests('GET /courses/{id}/outline');
    await renderApp({ api, user: createTestStaff(api), route: { name: 'Material', params } });
    await screen.findByText('This material didn’t load');

    endFault();
    await pressButton('Retry');

    expect(await screen.findByText('Let it hang.')).toBeOnTheScreen();
  });
});

describe('a text', () => {
  it('shows a heading that repeats the title once', async () => {
    await renderMaterial({ ...LESSON, body: '# Why Bias Garments Grow\n\nLet it hang.' });

    expect(screen.getAllByRole('heading', { name: /why bias garments grow/i })).toHaveLength(1);
  });

  it('keeps the chosen text size after a restart', async () => {
    const app = await renderMaterial({ ...LESSON, body: '## Hanging time' });
    await pressButton('Text size');
    await userEvent.press(screen.getByRole('radio', { name: 'Largest' }));

    await app.restartApp();
    await app.openMaterial();

    expect(await screen.findByRole('heading', { name: 'Hanging time' })).toHaveStyle({
      fontSize: 28,
    });
  });

  it('renders only the start of a 100,000-character lesson', async () => {
    await renderMaterial(LONG_LESSON);

    expect(await screen.findByText('Pin the seam 1000')).toBeOnTheScreen();
    expect(screen.queryByText('Pin the seam 1100')).not.toBeOnTheScreen();
  });

  it('opens at the requested position', async () => {
    const app = await renderModuleWithMaterials([LONG_LESSON]);

    await app.openMaterial({ position: 0.5 });

    expect(await screen.findByText('Pin the seam 3500')).toBeOnTheScreen();
  });

  it('shows how far the student has scrolled', async () => {
    await renderMaterial({ ...LESSON, body: `Let it hang.\n\n${'Pin it.\n\n'.repeat(50)}` });

    fireEvent.scroll(await screen.findByText('Let it hang.'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 1000 },
        contentSize: { width: 400, height: 4964 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });

    expect(
      await screen.findByRole('progressbar', { name: 'Reading progress', value: { now: 25 } }),
    ).toBeOnTheScreen();
  });

  it('opens a link in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderMaterial({ ...LESSON, body: 'See [the archive](example.com/archive).' });

    await userEvent.press(await screen.findByRole('link', { name: 'the archive' }));

    expect(openUrl).toHaveBeenLastCalledWith('https://example.com/archive');
  });

  it('reports a stored image that fails to load', async () => {
    const api = createTestApi();
    const { fileKey } = createTestFile(api, { kind: 'image' });
    api.failRequests('GET /files/{key}');
    const app = await renderModuleWithMaterials(
      [{ ...LESSON, body: `![Grain](/files/${fileKey})` }],
      api,
    );

    await app.openMaterial();

    expect(await screen.findByText('This image didn’t load.')).toBeOnTheScreen();
  });
});

describe('a link', () => {
  const OTHER_PAGE = { url: 'http://archive.example.org/1930s', canGoBack: true };
  const sendHostEvent = (name, value) => fireEvent(screen.getByTestId('link-host'), name, value);

  it('shows the progress of the page', async () => {
    await renderMaterial(LINK);

    sendHostEvent('progress', 0.6);

    expect(screen.getByRole('progressbar', { name: 'Loading page' })).toHaveAccessibilityValue({
      now: 60,
    });
  });

  it('shows the host of the page that the student navigated to', async () => {
    await renderMaterial(LINK);

    sendHostEvent('navigate', OTHER_PAGE);

    expect(screen.getByText('Not secure · archive.example.org')).toBeOnTheScreen();
  });

  it('goes back to the previous page', async () => {
    await renderMaterial(LINK);
    sendHostEvent('navigate', OTHER_PAGE);

    await pressButton('Previous page');

    expect(screen.getByText('example.com')).toBeOnTheScreen();
  });

  it('opens the current page in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderMaterial(LINK);
    sendHostEvent('navigate', OTHER_PAGE);

    await pressButton('Open in browser');

    expect(openUrl).toHaveBeenLastCalledWith('http://archive.example.org/1930s');
  });

  it('refers to the browser when the phone cannot show its page', async () => {
    await renderMaterial(LINK);

    sendHostEvent('unsupportedUrl', LINK.url);

    expect(screen.getByText('This link opens in your browser')).toBeOnTheScreen();
  });

  it('opens an unsupported link of a loaded page in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderMaterial(LINK);
    sendHostEvent('navigate', OTHER_PAGE);

    sendHostEvent('unsupportedUrl', 'https://example.com/guide.pdf');

    expect(openUrl).toHaveBeenLastCalledWith('https://example.com/guide.pdf');
  });

  it('loads again on Retry', async () => {
    await renderMaterial(LINK);
    sendHostEvent('error');
    await screen.findByText('This page didn’t load');

    await pressButton('Retry');

    expect(screen.getByTestId('link-host')).toHaveProp('url', 'https://example.com/dresses');
  });

  it('loads on reconnection', async () => {
    const app = await renderModuleWithMaterials([LINK]);
    act(() => app.device.setNetwork('offline'));
    await app.openMaterial();
    await screen.findByText('This link needs a connection');

    act(() => app.device.setNetwork('wifi'));

    expect(screen.getByTestId('link-host')).toBeOnTheScreen();
  });

  it('keeps a loaded page when the connection drops', async () => {
    const app = await renderMaterial(LINK);

    act(() => app.device.setNetwork('offline'));

    expect(screen.getByTestId('link-host')).toBeOnTheScreen();
  });
});
