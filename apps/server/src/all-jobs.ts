// Each gives the handlers of one or more kinds of job.

export { announcementJobs } from './announcements/jobs';
export { mailPendingChange } from './budget/mail-job';
export { mailOverage } from './budget/overage-mail-job';
export { mailCall, mailTest, printRevision } from './callsheet/jobs';
export { textCall } from './callsheet/text-job';
export { matchLateTakes } from './footage/match-job';
export { invitationJobs } from './members/invitation';
export { timeCardJobs } from './payroll/jobs';
export { eraseAgain } from './personal-data/erase-again';
export { pushAlertChange } from './push/change-alerts';
export { readExpoReceipt } from './push/expo-push';
export { pushJobs } from './push/push-jobs';
export { mailReleaseCopy, mailReleaseLink } from './releases/mail-jobs';
export { sealRelease } from './releases/seal-job';
export { textReleaseLink } from './releases/text-job';
export { mailWrapReport, printWrapReport } from './wrap/jobs';
