// Written from the access rules, and never from the server's own tables: a new notice, page or mail must be added here.

/** Each kind of notice, under the roles that may read it. One that was sent before a change of role follows the new role. */
export const NOTICES = {
  everyone: 'announcement shot_reassigned held_change_dismissed held_changes_applied',
  staff: 'budget_change_decided budget_problem callsheet_confirmed callsheet_problem carry_changed release_problem',
  producers: 'budget_change_pending change_held receipt_waiting report_problem time_card_disputed',
  owners: 'invitation_problem',
};

const ON_THE_SHEET = 'sentNote keyContactPhone crewName talentName';

/** The facts that each guest's page holds, with its PDF and calendar entry. It holds no other. */
export const PAGES = {
  ana: `${ON_THE_SHEET} messageToAll messageToAna newsForAna fileForAna`,
  anasNews: 'newsForAna',
  tom: `${ON_THE_SHEET} messageToAll`,
  guardian: `${ON_THE_SHEET} messageToAll minorName`,
  removed: '',
  minorsCode: 'minorName',
  minorsLink: 'minorName guardianName homeAddress',
  client: 'clientsChange',
  tomsCard: 'crewName',
};

const THE_REPORT = 'crewName talentName minorName guardianName walkOnName clientsChange ownChange payerNote';

/** The facts in all the mail that reaches each address, with its attachments. No other address gets any. */
export const MAIL = {
  ana: PAGES.ana,
  tom: PAGES.tom,
  guardian: PAGES.guardian,
  removed: PAGES.tom,
  walkon: 'walkOnName',
  client: 'clientsChange',
  editor: '',
  invited: '',
  ad: `draftNote keyContactPhone crewName talentName fileForAna`,
  owner: THE_REPORT,
  // They were made a shooter between the requests and the lock.
  producer: 'clientsChange ownChange payerNote',
};

/** The jobs that send that mail, and texts. */
export const MAIL_JOBS = `
  announcement.mail announcement.text budget.mail callsheet.mail callsheet.test callsheet.text
  member.invitation member.invitationText overage.mail release.copy release.link release.text
  timeCard.mail timeCard.text wrap.mail`.match(/\S+/g);
