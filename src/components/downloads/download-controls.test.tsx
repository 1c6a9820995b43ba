import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { FILE_ROUTE, openTestDownloadQueue } from '@dev/testing/download-fixtures';
import { renderComponent } from '@dev/testing/render-component';
import { pressButton } from '@dev/testing/user-actions';
import { CourseDownloadBar } from './CourseDownloadBar';
import { MaterialDownloadButton } from './MaterialDownloadButton';
import { MaterialDownloadCaption } from './MaterialDownloadCaption';
import { MaterialDownloadProgress } from './MaterialDownloadProgress';
import { ModuleDownloadHeader } from './ModuleDownloadHeader';

let fixture;
beforeEach(async () => {
  fixture = await openTestDownloadQueue();
});

function MaterialControls({ material }) {
  return (
    <>
      <MaterialDownloadCaption courseId={fixture.course.id} material={material} prefix="File" />
      <MaterialDownloadButton courseId={fixture.course.id} material={material} />
    </>
  );
}

const runTransfers = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function openCourseSheet() {
  const { course, session } = fixture;
  await renderComponent(
    <CourseDownloadBar content={{ course, modules: course.modules }} />,
    session,
  );
  await pressButton(/Download course/);
  await runTransfers();
}

it('downloads a tapped material on mobile data', async () => {
  fixture.device.setNetwork('cellular');
  await renderComponent(<MaterialControls material={fixture.video} />, fixture.session);

  await pressButton('Download Cowl neck');
  await runTransfers();

  expect(screen.getByRole('button', { name: 'Downloaded: Cowl neck' })).toBeOnTheScreen();
});

it('shows the progress of a paused material', async () => {
  fixture.api.delayResponses(FILE_ROUTE, { skipCount: 1 });
  await renderComponent(<MaterialControls material={fixture.video} />, fixture.session);

  await pressButton('Download Cowl neck');
  await runTransfers();
  await pressButton('Pause Cowl neck');
  await runTransfers();

  expect(screen.getByText('File · 66 of 500 KB')).toBeOnTheScreen();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('resumes a paused download from the viewer', async () => {
  const { api, course, pdf, session } = fixture;
  const releaseResponses = api.delayResponses(FILE_ROUTE);
  await renderComponent(
    <>
      <MaterialControls material={pdf} />
      <MaterialDownloadProgress courseId={course.id} material={pdf} />
    </>,
    session,
  );
  await pressButton('Download Bias handbook');
  await pressButton('Pause Bias handbook');
  releaseResponses();

  await pressButton('Resume');
  await runTransfers();

  expect(await fixture.readSavedMd5(pdf)).toBe(pdf.md5);
});

describe('the cause of a retry', () => {
  const CAUSE = 'The institute’s server can’t be reached.';

  beforeEach(async () => {
    fixture.api.dropRequests(FILE_ROUTE, { count: 1 });
    await renderComponent(<MaterialControls material={fixture.video} />, fixture.session);
    await pressButton('Download Cowl neck');
    await runTransfers();
  });

  it('shows on the material’s row', () => {
    expect(screen.getByText(CAUSE)).toBeOnTheScreen();
  });

  it('is removed when a chunk arrives', async () => {
    fixture.api.delayResponses(FILE_ROUTE, { skipCount: 1 });

    await act(() => jest.advanceTimersByTimeAsync(2000));
    await screen.findByText('File · 66 of 500 KB');

    expect(screen.queryByText(CAUSE)).toBeNull();
  });
});

it('does not re-render another row during a download', async () => {
  const onRender = jest.fn();
  await renderComponent(
    <>
      <MaterialControls material={fixture.video} />
      <Profiler id="pdf" onRender={onRender}>
        <MaterialControls material={fixture.pdf} />
      </Profiler>
    </>,
    fixture.session,
  );
  onRender.mockClear();

  await pressButton('Download Cowl neck');
  await runTransfers();

  expect(await fixture.listStoredNames()).toHaveLength(1);
  expect(onRender).not.toHaveBeenCalled();
});

it('shows a module’s size before it downloads', async () => {
  const { course, session, listRanges } = fixture;
  await renderComponent(
    <ModuleDownloadHeader title="Materials" courseId={course.id} module={course.modules[0]} />,
    session,
  );

  await pressButton('Download all');
  await runTransfers();

  expect(screen.getByText('2 files · 600 KB')).toBeOnTheScreen();
  expect(listRanges()).toEqual([]);
});

it.each([
  ['wifi', 'Download 602 KB', 'Course downloaded'],
  ['cellular', 'Download when on Wi-Fi', 'Waiting for Wi-Fi'],
  ['cellular', 'Use mobile data this time', 'Course downloaded'],
  ['offline', 'Download 602 KB', 'Waiting for connection'],
])('with network %s, "%s" leads to "%s"', async (network, buttonName, expectedText) => {
  fixture.device.setNetwork(network);
  await openCourseSheet();

  await pressButton(buttonName);
  await runTransfers();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a course that exceeds the free space', () => {
  beforeEach(async () => {
    fixture.device.fileSystem.setFreeBytes(12_602_000);
    await openCourseSheet();
  });

  it('shows the shortfall', () => {
    expect(screen.getByText('Not enough space. Free up 8 MB on this phone.')).toBeOnTheScreen();
  });

  it('has a disabled download button', () => {
    expect(screen.getByRole('button', { name: 'Download 602 KB' })).toBeDisabled();
  });
});
