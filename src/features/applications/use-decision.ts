import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { getErrorCode } from '@/lib/app-error';
import {
  decideApplication,
  removeApplication,
  type DecisionBody,
} from '@/queries/enrollments/enrollments.commands';
import type { Enrollment } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import type { Decision } from '@server/features/enrollments/enrollments.rules';

const CLOSED_REASONS = ['already_decided', 'enrollment_not_open'] as const;

export interface DecisionRequest {
  pendingDecision: Decision | null;
  error: unknown;
  /** Set when the server reports that the application no longer awaits a decision. */
  closedReason: (typeof CLOSED_REASONS)[number] | undefined;
  submitDecision(decision: DecisionBody): Promise<void>;
  retryDecision(): Promise<void>;
  dismissApplication(): Promise<void>;
}

export function getRejectionDraftId({ id }: Enrollment): string {
  return `rejection/${id}`;
}

export function useDecision(application: Enrollment, name: string): DecisionRequest {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const [lastDecision, setLastDecision] = useState<DecisionBody>({ action: 'approve' });
  const { run, isPending, error } = useAsyncAction(async (decision: DecisionBody) => {
    setLastDecision(decision);
    await decideApplication(session, application, decision);
    await session.drafts.removeRecords([getRejectionDraftId(application)]);
    showToast({ message: t(`roster.applications.decided.${decision.action}`, { name }) });
  });

  return {
    pendingDecision: isPending ? lastDecision.action : null,
    error,
    closedReason: CLOSED_REASONS.find((code) => code === getErrorCode(error)),
    submitDecision: run,
    retryDecision: () => run(lastDecision),
    dismissApplication: () => removeApplication(session, application),
  };
}
