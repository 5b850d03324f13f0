import {
  agreementLabel,
  budgetOf,
  categoryName,
  type Day,
  decimalHours,
  GAP_LABELS,
  isMinor,
  listedReleases,
  METHOD_LABELS,
  memberName,
  plainAmount,
  RELEASE_STATE_LABELS,
  releaseName,
  releaseState,
  seenIn,
  termsKindOf,
  timesheet,
  type Workspace,
} from '@shootday/core';
import { writeCsv } from '../export/write-csv';
import { timeCell } from './time-cell';

export function timesheetCsv(day: Day): string {
  return writeCsv([
    [
      'Name',
      'Department',
      'Role',
      'Minor',
      'Call',
      'In',
      'Out',
      'Hours on site',
      'Meal minutes',
      'Hours worked',
      'Note',
    ],
    ...timesheet(day).map(({ booking, gap, minutesOnSite, mealMinutes, minutesWorked }) => [
      booking.personName,
      booking.department,
      booking.role,
      isMinor(booking) ? 'Yes' : '',
      ...[booking.callTime, booking.checkedInAt, booking.checkedOutAt].map((moment) => timeCell(day.shoot, moment)),
      decimalHours(minutesOnSite),
      mealMinutes,
      decimalHours(minutesWorked),
      gap && GAP_LABELS[gap],
    ]),
  ]);
}

export function budgetTotalsCsv(day: Day): string {
  const { categories, total } = budgetOf(day);
  return writeCsv([
    ['Category', 'Planned', 'Actual', 'Variance', 'Pending', 'Currency'],
    ...[...categories, { ...total, name: 'Total' }].map(({ name, planned, actual, variance, pending }) => [
      name,
      ...[planned, actual, variance, pending].map((amount) => plainAmount(amount, day.shoot.currency)),
      day.shoot.currency,
    ]),
  ]);
}

export function budgetChangesCsv(workspace: Workspace, day: Day): string {
  const { shoot } = day;
  return writeCsv([
    [
      'Category',
      'Amount',
      'Currency',
      'Reason',
      'Payer',
      'Payer note',
      'Status',
      'Requested by',
      'Requested',
      'Decided by',
      'Decided',
      'Client',
    ],
    ...budgetOf(day).changes.map((change) => {
      const agreement = day.clientAgreements.get(change.id);
      return [
        categoryName(day, change),
        plainAmount(change.amount, shoot.currency),
        shoot.currency,
        change.reason,
        change.payer,
        change.payerNote,
        change.status,
        memberName(workspace, change.requestedBy),
        timeCell(shoot, change.requestedAt),
        change.decidedBy && memberName(workspace, change.decidedBy),
        timeCell(shoot, change.decidedAt),
        agreement && agreementLabel(agreement),
      ];
    }),
  ]);
}

/** `paths` gives each release's place in the archive, by its id. */
export function releaseLogCsv(day: Day, paths: ReadonlyMap<string, string>): string {
  return writeCsv([
    [
      'Name',
      'Kind',
      'Status',
      'Contact',
      'Guardian',
      'Guardian’s contact',
      'Description',
      'Seen in',
      'Signed',
      'Method',
      'Why void',
      'File',
      'SHA-256',
    ],
    ...listedReleases(day).map((release) => [
      releaseName(release),
      termsKindOf(release),
      RELEASE_STATE_LABELS[releaseState(release)],
      release.signerContact,
      release.guardianName,
      release.guardianContact,
      release.description,
      seenIn(day, release),
      timeCell(day.shoot, release.signedAt),
      release.signedAt && METHOD_LABELS[release.method],
      release.voidReason,
      paths.get(release.id),
      release.pdfSha256,
    ]),
  ]);
}
