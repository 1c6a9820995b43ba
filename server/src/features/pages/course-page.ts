import { format, parseISO } from 'date-fns';
import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import { renderPage } from '../../http/render-page.ts';
import { calculateEndDate, getCourseStatus } from '../courses/courses.rules.ts';
import type { PublishedCourse } from './course-page.service.ts';
import { getCoursePagePath } from './pages.rules.ts';

const DISCIPLINE_LABELS = { fashion: 'Fashion', interior: 'Interior' };
const LEVEL_LABELS = { foundation: 'Foundation', diploma: 'Diploma', advanced: 'Advanced' };
const STATUS_LABELS = { open: 'Open', started: 'Started', full: 'Full', ended: 'Ended' };

function getCoverPath({ coverKey, discipline }: PublishedCourse): string {
  return coverKey ? `/files/${coverKey}?variant=thumbnail` : `/assets/cover-${discipline}.webp`;
}

function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}

export function renderCoursePage(
  { config, clock }: Dependencies,
  response: Response,
  course: PublishedCourse,
): void {
  const seatsLeft = course.seatLimit - course.seatsTaken;
  const status = getCourseStatus({ ...course, seatsLeft }, format(clock.now(), 'yyyy-MM-dd'));
  const coverPath = getCoverPath(course);
  const labels = {
    discipline: DISCIPLINE_LABELS[course.discipline],
    level: LEVEL_LABELS[course.level],
    status: STATUS_LABELS[status],
    intake: formatDate(course.intakeDate),
    endDate: status === 'ended' && formatDate(calculateEndDate(course)),
    duration: formatCount(course.durationWeeks, 'week'),
    seatsLeft: `${seatsLeft} of ${course.seatLimit}`,
    tutors: new Intl.ListFormat('en-GB').format(course.tutors.map(({ fullName }) => fullName)),
    moduleCount: formatCount(course.modules.length, 'module'),
  };

  renderPage(config, response, 'course', {
    course,
    status,
    coverPath,
    labels,
    appStoreUrl: config.APP_STORE_URL,
    playStoreUrl: config.PLAY_STORE_URL,
    linkPreview: {
      description: `${labels.discipline} design · ${labels.level} · ${labels.duration} from ${labels.intake}`,
      url: config.PUBLIC_URL + getCoursePagePath(course.id),
      imageUrl: config.PUBLIC_URL + coverPath,
    },
  });
}

/** A truncated link has an invalid id, and gets the same response as an unpublished course. */
export function createCoursePageErrorSender(config: Config): ErrorSender {
  return (response, error) => {
    const isServerError = error.status >= 500;
    if (!isServerError) response.status(404);
    renderPage(config, response, 'course-unavailable', { isServerError });
  };
}
