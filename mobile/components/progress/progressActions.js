import {
  AnswerButton,
  AskAgainButton,
  CancelJobButton,
  ConfirmPaymentButton,
  DisputeButton,
  GiveWayButton,
  JobReceiptButton,
  LowerHoursButton,
  MarkDoneButton,
  ReleaseButton,
  RuleButton,
  WithdrawButton,
} from './ProgressButtons.js';

const AWAITING_PAYMENT_ACTIONS = { helper: { others: [LowerHoursButton] } };

/** The `Main` button and the `others`, by the job's stage and the viewer's role. */
export const PROGRESS_ACTIONS = {
  assigned: {
    author: { others: [ReleaseButton, CancelJobButton] },
    helper: { Main: MarkDoneButton, others: [WithdrawButton] },
  },
  done_pending: {
    ...AWAITING_PAYMENT_ACTIONS,
    author: { Main: ConfirmPaymentButton, others: [DisputeButton] },
  },
  overdue: AWAITING_PAYMENT_ACTIONS,
  disputed: {
    author: { others: [GiveWayButton] },
    helper: { Main: AnswerButton, others: [GiveWayButton] },
    admin: { Main: RuleButton },
  },
  completed: {
    author: { Main: JobReceiptButton, others: [AskAgainButton] },
    helper: { Main: JobReceiptButton },
    admin: { Main: JobReceiptButton },
  },
  cancelled: {},
};
