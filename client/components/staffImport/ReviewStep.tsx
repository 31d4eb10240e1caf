import { problemText } from '@salver/core/api/refusalText';
import type { ImportPreview } from '@salver/core/api/routes/staffImport';
import { useState, type ReactNode } from 'react';
import { useSpokenLanguages } from '@/components/people/useSpokenLanguages';
import {
  Badge,
  Card,
  EmptyState,
  InfoLine,
  joinParts,
  List,
  Row,
  Segments,
  space,
  Table,
  Text,
  useLayout,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { ImportCounts } from './ImportCounts';

type PreviewPerson = ImportPreview['people'][number];

interface PreviewListProps {
  preview: ImportPreview;
  header: ReactNode;
}

export function ReviewStep({ preview }: { preview: ImportPreview }): ReactNode {
  const t = useText();
  const { people, problems } = preview;
  const [tab, setTab] = useState(problems.length > 0 ? 'problems' : 'people');
  const existingCount = people.filter(({ inTeam }) => inTeam).length;
  const header = (
    <>
      <ImportCounts
        added={people.length - existingCount}
        inTeam={existingCount}
        skipped={problems.filter(({ skipped }) => skipped).length}
      />
      <Segments
        label={t('staffImport.steps.review')}
        options={[
          { value: 'people', label: t('staffImport.review.people'), count: people.length },
          { value: 'problems', label: t('staffImport.review.problems'), count: problems.length },
        ]}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  if (tab === 'problems') return <ProblemList preview={preview} header={header} />;
  return <PeopleList preview={preview} header={header} />;
}

function ProblemList({ preview, header }: PreviewListProps): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <List
      header={header}
      items={preview.problems.map((problem, index) => ({ ...problem, id: String(index) }))}
      keyOf={({ id }) => id}
      gap={space.sm}
      renderItem={(problem) => (
        <Card stripe={problem.skipped ? 'red' : 'amber'} gap={2} padding={space.md}>
          <Text weight="600">{t('staffImport.review.rowNumber', { row: problem.row })}</Text>
          <Text tone="soft">{problemText(problem, { t, format })}</Text>
        </Card>
      )}
      empty={<EmptyState icon="check-circle" title={t('staffImport.review.noProblems')} />}
    />
  );
}

function PeopleList({ preview, header }: PreviewListProps): ReactNode {
  const t = useText();
  const languages = useSpokenLanguages();
  const listProps = {
    header,
    items: preview.people,
    keyOf: ({ row }: PreviewPerson) => String(row),
    empty: (
      <EmptyState
        icon="users"
        title={t('staffImport.review.noPeople')}
        message={t('staffImport.review.noPeopleHint')}
      />
    ),
  };
  if (useLayout() !== 'wide') {
    return (
      <List
        {...listProps}
        columns={{ tablet: 2 }}
        gap={space.sm}
        renderItem={(person) => <PersonCard person={person} />}
      />
    );
  }
  return (
    <Table
      {...listProps}
      label={t('staffImport.review.people')}
      columns={[
        { title: t('staffImport.review.row'), width: 64, render: (person) => person.row },
        {
          title: t('common.name'),
          flex: 3,
          render: (person) => <PersonName person={person} />,
        },
        { title: t('staffImport.fields.email'), flex: 4, render: (person) => person.email },
        { title: t('staffImport.fields.phone'), width: 140, render: (person) => person.phone },
        {
          title: t('staffImport.fields.skills'),
          flex: 3,
          render: (person) => person.skills.join(', '),
        },
        {
          title: t('staffImport.fields.languages'),
          flex: 2,
          render: (person) => languages.namesOf(person.languages),
        },
        { title: t('staffImport.fields.town'), flex: 2, render: (person) => person.homeArea },
        {
          title: t('staffImport.fields.payrollNumber'),
          flex: 2,
          render: (person) => person.payrollNumber,
        },
      ]}
    />
  );
}

function PersonName({ person }: { person: PreviewPerson }): ReactNode {
  const t = useText();
  return (
    <>
      <Text weight="600">{person.name}</Text>
      {person.inTeam && (
        <Text variant="caption" tone="muted">
          {t('staffImport.review.existing')}
        </Text>
      )}
    </>
  );
}

function PersonCard({ person }: { person: PreviewPerson }): ReactNode {
  const t = useText();
  const languages = useSpokenLanguages();
  const contact = joinParts(person.phone, person.email);
  const skills = joinParts(person.skills.join(', '), languages.namesOf(person.languages));
  return (
    <Card gap={space.xs} padding={space.md} grow>
      <Row>
        <Text variant="title" grow>
          {person.name}
        </Text>
        {person.inTeam && <Badge label={t('staffImport.review.existing')} tone="neutral" />}
      </Row>
      <Text variant="caption" tone="muted">
        {joinParts(
          t('staffImport.review.rowNumber', { row: person.row }),
          person.homeArea,
          person.payrollNumber,
        )}
      </Text>
      {contact !== '' && <InfoLine icon="user">{contact}</InfoLine>}
      {skills !== '' && <InfoLine icon="award">{skills}</InfoLine>}
    </Card>
  );
}
