import { Badge, Button, Group, Text, TextInput } from '@mantine/core';
import { useClient, useIsOneOf } from '@shootday/client/react';
import {
  count,
  type Expense,
  expenseCategory,
  formatDate,
  howPaid,
  likelyDuplicates,
  line,
  orderedExpenses,
  PRODUCERS,
  plainAmount,
  projectDate,
  SPENDING_TEXT,
  searchable,
  totalOf,
} from '@shootday/core';
import { fileName } from '@shootday/documents';
import { Paperclip, Search } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { DownloadButton } from '../files/download-button';
import { RecordList, TwoLines } from '../kit/record-list';
import { Section } from '../kit/section';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useCurrency, useMoney, useOpenProject } from '../projects/project-context';
import { ExpenseDialog, type OpenedExpense } from './expense-dialog';

const PAGE_LENGTH = 30;

function BooksButton(): ReactNode {
  const { id } = useOpenProject().details;
  const name = useLoadedWorkspace().projects.get(id)?.name;
  return (
    <DownloadButton
      fileName={fileName(`Books ${name}`, 'zip')}
      from={(api) => api.getBytes(`projects/${id}/books.zip`)}
    >
      For the accountant
    </DownloadButton>
  );
}

/** The latest first: one day's, or the whole project's. */
export function ExpensesSection({ shootId }: { shootId?: string }): ReactNode {
  const client = useClient();
  const project = useOpenProject();
  const workspace = useLoadedWorkspace();
  const currency = useCurrency();
  const money = useMoney();
  const producer = useIsOneOf(PRODUCERS);
  const [query, setQuery] = useState('');
  const [length, setLength] = useState(PAGE_LENGTH);
  const [opened, setOpened] = useState<OpenedExpense>();
  const search = useMemo(() => {
    const ofDay = project.projectDays.size > 1 && shootId;
    const listed = orderedExpenses(project.expenses).filter(
      (each) => each.status === 'accepted' && (!ofDay || each.forShootId === ofDay),
    );
    return searchable(listed.reverse(), (each) =>
      line(
        each.vendor,
        each.note,
        expenseCategory(project, each),
        howPaid(project, each),
        plainAmount(each.amount, currency),
      ),
    );
  }, [project, shootId, currency]);
  const found = search(query);
  const duplicates = likelyDuplicates(project.expenses);
  const title = (expense: Expense): string => expense.vendor ?? expense.note ?? expenseCategory(project, expense) ?? '';
  const add = (): void => setOpened({ forShootId: shootId, date: projectDate(workspace, project, client.now()) });
  const actions = (
    <>
      {search('').length > PAGE_LENGTH / 2 && (
        <TextInput
          type="search"
          size="xs"
          aria-label="Find an expense"
          placeholder="Find"
          leftSection={<Search size={14} />}
          value={query}
          onChange={({ target }) => setQuery(target.value)}
        />
      )}
      {producer && <BooksButton />}
      <Button size="xs" onClick={add}>
        {SPENDING_TEXT.add}
      </Button>
    </>
  );
  return (
    <Section
      title={SPENDING_TEXT.expenses}
      about={found.length > 0 ? line(count(found.length, 'expense'), money(totalOf(found))) : undefined}
      actions={actions}
    >
      <RecordList
        empty={query ? 'No expense matches.' : 'Add an invoice here, or photograph a receipt in the phone app.'}
        rows={found.slice(0, length)}
        columns={[
          { head: 'Date', width: 110, cell: ({ date }) => formatDate(date, 'short') },
          {
            head: 'What',
            line: 'first',
            cell: (each) => <TwoLines first={title(each)} second={each.vendor && each.note} />,
          },
          { head: 'Category', cell: (each) => expenseCategory(project, each) },
          { head: SPENDING_TEXT.payment, cell: (each) => howPaid(project, each) },
          { head: 'Amount', right: true, cell: ({ amount }) => <b>{money(amount)}</b> },
          {
            head: 'Actions',
            line: 'last',
            right: true,
            cell: (each) => (
              <Group gap="xs" justify="end" wrap="nowrap">
                {duplicates.has(each.id) && (
                  <Badge variant="light" radius="sm" color="amber" miw="max-content">
                    {SPENDING_TEXT.duplicate}
                  </Badge>
                )}
                {each.corrections && (
                  <Text size="xs" c="dimmed">
                    Corrected
                  </Text>
                )}
                {each.receipt && <Paperclip size={14} role="img" aria-label="Has a receipt" />}
                <Button
                  size="xs"
                  variant="default"
                  aria-label={`Open ${title(each)}, ${money(each.amount)}`}
                  onClick={() => setOpened(each)}
                >
                  Open
                </Button>
              </Group>
            ),
          },
        ]}
      />
      {found.length > length && (
        <Button variant="subtle" mr="auto" data-repeats onClick={() => setLength(length * 3)}>
          Show earlier ones
        </Button>
      )}
      {opened && <ExpenseDialog opened={opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}
