export const JOB_SCENES = [
  {
    name: 'asking for help',
    async play({ phone, t, story, capture }) {
      await capture('home');
      await phone.tapRow(story.openJobs[0].title);
      await capture('job-applicants');
      await phone.tap(t('common.edit'));
      await capture('edit-post');
      await phone.tap(t('common.back'), t('common.back'), t('jobs.myJobs'));
      await capture('my-jobs');
      await phone.tapRow(story.jobTitles.done_pending);
      await capture('progress-confirm');
      await phone.tap(t('progress.confirm'));
      await capture('sheet-confirm');
      await phone.tap(t('common.close'), t('dispute.button'));
      await capture('sheet-dispute');
    },
  },
  {
    name: 'helping and ruling',
    async play({ phone, t, story, capture }) {
      await phone.tapRow(story.openJobs[1].title);
      await capture('job-accept');
      await phone.tap(t('common.back'));
      await phone.tapRow(story.jobTitles.assigned);
      await capture('progress-helper');
      await phone.tap(t('progress.markDone'));
      await capture('sheet-done');
      await phone.tap(t('common.close'), t('common.back'));
      await phone.tapRow(story.jobTitles.disputed);
      await capture('progress-dispute');
      await phone.tap(t('dispute.rule'));
      await capture('sheet-ruling');
    },
  },
  {
    name: 'running short of hours',
    role: 'musician',
    async play({ phone, t, story, capture }) {
      await phone.tapRow(story.jobTitles.overdue);
      await capture('progress-overdue');
      await phone.tap(t('common.back'));
      await phone.tapRow(story.jobTitles.unaffordable);
      await phone.tap(t('progress.confirm'), t('progress.pay', { hours: 2 }));
      await phone.expectText(t('progress.earnTitle'));
      await capture('sheet-not-enough-credits');
      await phone.tap(
        t('common.close'),
        t('common.back'),
        t('jobs.myJobs'),
        t('myJobs.periods.past'),
      );
      await phone.tapRow(story.jobTitles.large);
      await capture('progress-completed');
    },
  },
  {
    name: 'the composer',
    async play({ phone, t, capture }) {
      await phone.tap(t('jobs.askForHelp'));
      await capture('composer-job');
      await phone.tap(t('post.kinds.experience'), t('composer.publish'));
      await capture('composer-experience-invalid');
      await phone.tap(t('post.kinds.item'));
      await capture('composer-item');
    },
  },
  {
    name: 'the wallet',
    async play({ phone, t, story, capture }) {
      await phone.openTab(t('tabs.Wallet'));
      await capture('wallet');
      await phone.tapRow(story.pastJobs.at(-1));
      await phone.tap(t('receipt.viewOriginal'));
      await capture('receipt');
      await phone.tap(t('correction.button'));
      await capture('sheet-correction');
      await phone.tap(
        t('common.close'),
        t('common.back'),
        t('common.back'),
        t('howHoursWork.title'),
      );
      await capture('how-hours-work');
    },
  },
];
