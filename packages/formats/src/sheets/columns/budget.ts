import { BudgetCategoryFields, BudgetLineFields } from '@shootday/core';
import type { Column } from '../column';
import { money, quantity } from '../number-cells';
import { text } from '../text-cells';
import { columnsOf, importOnly } from './shared';
import * as translations from './translations';

export const budget = columnsOf(BudgetCategoryFields.shape, translations.BUDGET, {
  name: [
    'Category',
    text,
    'budget category, cost category, cost centre, cost center, budget line, category name, category description, account name, account title, account description, department, section, bucket, description, line item, item, expense, account, cost item, expense item, service, what, phase, role, vendor, line, task, particulars, cost heading, heading, stage',
    { like: /categor|description|\b(costs|expenses|items)$/ },
  ],
  detail: ['Detail', text, 'purpose', { importOnly }],
  quantity: [
    'Quantity',
    quantity,
    'qty, x, count, nos, pers',
    { importOnly, keywords: ['people', 'persons', 'headcount', 'pax'] },
  ],
  periods: ['Days', quantity, 'shoot days, # of days, weeks, nights, hours, units', { importOnly }],
  prepDays: ['Prep days', quantity, 'pre-production days', { importOnly }],
  wrapDays: ['Wrap days', quantity, 'strike days', { importOnly }],
  rate: [
    'Rate',
    money,
    'day rate, daily rate, hourly rate, unit price, unit cost, price each, cost each, price',
    { importOnly, like: /(cost|price|rate) per/ },
  ],
  share: ['Part of the amount', money, 'part of amount', { importOnly, repeats: true }],
  planned: [
    'Planned',
    money,
    'plan, budget, budgeted, allocated, allocation, planned amount, planned cost, budget amount, estimate, estimated, estimated total, estimated cost, projected cost, projected, total, total cost, line total, extended, subtotal, sum, amount, cost, fee, quote, quoted, bid, net, gross, how much',
    { like: /^(?!.*(actual|remain|left|variance)).*(budget|estimate|total|how much)/ },
  ],
});

const { shape } = BudgetLineFields;

/** What a grid shows of a line beside its category and amount. `describeLines` finds them in a file. */
export const LINE_COLUMNS: Column[] = [
  { field: 'description', title: 'Description', type: text, rule: shape.description },
  { field: 'quantity', title: 'Quantity', type: quantity, rule: shape.quantity },
  { field: 'unit', title: 'Unit', type: text, rule: shape.unit },
  { field: 'periods', title: 'Days', type: quantity, rule: shape.periods },
  { field: 'rate', title: 'Rate', type: money, rule: shape.rate },
].map((column) => ({ ...column, aliases: '' }));
