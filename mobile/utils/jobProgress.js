/** Returns `author`, `helper` or, for anyone else who can see the progress, `admin`. */
export function getJobRole(job, userId) {
  if (userId === job.authorId) return 'author';
  return userId === job.helperId ? 'helper' : 'admin';
}

/** Returns a post's status, with `overdue` split from `done_pending`. */
export function getPostStage(post) {
  return post.isOverdue ? 'overdue' : post.status;
}

function listDisputeSteps({ dispute, ruling, author, helper, status }) {
  if (!dispute) return [];
  return [
    {
      key: 'disputed',
      time: dispute.createdAt,
      person: author,
      hours: dispute.hours,
      text: dispute.reason,
    },
    dispute.answer && {
      key: 'answered',
      time: dispute.answeredAt,
      person: helper,
      text: dispute.answer,
    },
    ruling && {
      key: 'ruled',
      time: ruling.createdAt,
      person: ruling.author,
      hours: ruling.hours,
      text: ruling.note,
    },
    status === 'disputed' && { key: 'awaitingRuling' },
  ];
}

function getFinalStep({ status, closedAt, paidHours, helper }) {
  if (status === 'completed') {
    return { key: 'paid', time: closedAt, hours: paidHours, person: helper };
  }
  return status === 'cancelled' ? { key: 'cancelled', time: closedAt } : { key: 'awaitingPayment' };
}

/** Lists a job's steps in order. A step without a `time` is still to come. */
export function listTimelineSteps(job) {
  const { author, helper, doneAt, status } = job;
  return [
    { key: 'posted', time: job.createdAt, person: author, hours: job.estHours },
    { key: 'chosen', time: job.assignedAt, person: helper },
    doneAt && { key: 'done', time: doneAt, person: helper, hours: job.actualHours },
    status === 'assigned' && { key: 'awaitingWork' },
    ...listDisputeSteps(job),
    getFinalStep(job),
  ].filter(Boolean);
}
