import { eq } from 'drizzle-orm';
import { enrollments } from '../../db/schema/enrollments.ts';
import type { Job } from '../../jobs/job.ts';
import { renderMail } from '../../mail/render-mail.ts';
import { buildDecisionMail } from './decision-mail.ts';
import { getStatusAfterAction, type Decision } from './enrollments.rules.ts';

export const sendDecisionMailJob: Job<{ enrollmentId: string; decision: Decision }> = {
  name: 'send_decision_mail',
  async runJob({ database, mailer, config }, { enrollmentId, decision }) {
    const enrollment = await database.query.enrollments.findFirst({
      where: eq(enrollments.id, enrollmentId),
      with: {
        student: { columns: { fullName: true, email: true } },
        course: { columns: { title: true, intakeDate: true } },
      },
    });
    // A retry can run long after the decision, when the account is deleted or the status changed.
    if (!enrollment?.student) return;
    const { student, course, status, progressPct } = enrollment;
    if (status !== getStatusAfterAction(decision, progressPct)) return;

    const content = buildDecisionMail(decision, course, enrollment.rejectionMessage);
    await mailer.sendMail(renderMail(config, student, content));
  },
};
