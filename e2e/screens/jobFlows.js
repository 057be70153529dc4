export const JOB_FLOWS = [
  {
    name: 'asking for help',
    async runFlow({ phone, t, content, captureScreen }) {
      await captureScreen('home');
      await phone.tapRow(content.openJobs[0].title);
      await captureScreen('job-applicants');
      await phone.tap(t('common.edit'));
      await captureScreen('edit-post');
      await phone.tap(t('common.back'), t('common.back'), t('jobs.myJobs'));
      await captureScreen('my-jobs');
      await phone.tapRow(content.jobTitles.done_pending);
      await captureScreen('progress-confirm');
      await phone.tap(t('progress.confirm'));
      await captureScreen('sheet-confirm');
      await phone.tap(t('common.close'), t('dispute.button'));
      await captureScreen('sheet-dispute');
    },
  },
  {
    name: 'helping and ruling',
    async runFlow({ phone, t, content, captureScreen }) {
      await phone.tapRow(content.openJobs[1].title);
      await captureScreen('job-accept');
      await phone.tap(t('common.back'));
      await phone.tapRow(content.jobTitles.assigned);
      await captureScreen('progress-helper');
      await phone.tap(t('progress.markDone'));
      await captureScreen('sheet-done');
      await phone.tap(t('common.close'), t('common.back'));
      await phone.tapRow(content.jobTitles.disputed);
      await captureScreen('progress-dispute');
      await phone.tap(t('dispute.rule'));
      await captureScreen('sheet-ruling');
    },
  },
  {
    name: 'running short of hours',
    role: 'debtor',
    async runFlow({ phone, t, content, captureScreen }) {
      await phone.tapRow(content.jobTitles.overdue);
      await captureScreen('progress-overdue');
      await phone.tap(t('common.back'));
      await phone.tapRow(content.jobTitles.unaffordable);
      await phone.tap(t('progress.confirm'), t('progress.pay', { hours: 2 }));
      await phone.expectText(t('progress.earnTitle'));
      await captureScreen('sheet-not-enough-credits');
      await phone.tap(
        t('common.close'),
        t('common.back'),
        t('jobs.myJobs'),
        t('myJobs.periods.past'),
      );
      await phone.tapRow(content.jobTitles.large);
      await captureScreen('progress-completed');
    },
  },
  {
    name: 'the composer',
    async runFlow({ phone, t, captureScreen }) {
      await phone.tap(t('jobs.askForHelp'));
      await captureScreen('composer-job');
      await phone.tap(t('post.kinds.experience'), t('composer.publish'));
      await captureScreen('composer-experience-invalid');
      await phone.tap(t('post.kinds.item'));
      await captureScreen('composer-item');
    },
  },
  {
    name: 'the wallet',
    async runFlow({ phone, t, content, captureScreen }) {
      await phone.openTab(t('tabs.Wallet'));
      await captureScreen('wallet');
      await phone.tapRow(content.pastJobs.at(-1));
      await phone.tap(t('receipt.viewOriginal'));
      await captureScreen('receipt');
      await phone.tap(t('correction.button'));
      await captureScreen('sheet-correction');
      await phone.tap(
        t('common.close'),
        t('common.back'),
        t('common.back'),
        t('howHoursWork.title'),
      );
      await captureScreen('how-hours-work');
    },
  },
];
