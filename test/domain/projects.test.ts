import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { dateOf, dayAt, dayOf } from '@/domain/days/day';
import { dayFormat } from '@/domain/days/dayFormat';
import { PROJECT_STATUSES } from '@/domain/ledger/types';
import { changeProject, createProject } from '@/domain/projects/commands';
import { contractFigures } from '@/domain/projects/contract';
import { copyFields, duplicateProject } from '@/domain/projects/duplicate';
import { correctStatusChange } from '@/domain/projects/history';
import { saveMilestone, tickMilestone } from '@/domain/projects/milestones';
import { paceOf } from '@/domain/projects/pace';
import { filterProjects, sortProjects } from '@/domain/projects/projectList';
import { daysByStatus } from '@/domain/projects/timeline';
import { sampleBusiness } from '../../dev/samples/sampleBusiness';
import { Books, TODAY, withDues } from '../support/books';

const change = (fields, notes) => changeProject('site', fields, notes);

test('a day picked in Auckland is the same day in Los Angeles', () => {
  globalThis.setTimeZone('Pacific/Auckland');
  const day = dayOf(new Date(2027, 2, 1, 0, 30));
  globalThis.setTimeZone('America/Los_Angeles');
  expect([dateOf(day).getDate(), dayFormat('en-US', TODAY).short(day)]).toEqual([1, 'Mar 1']);
});

test.each([
  [{ name: '  ' }, 'nameMissing'],
  [{ name: 'x'.repeat(81) }, 'nameTooLong'],
  [{ name: '🙂'.repeat(80) }, undefined],
  [{ startDate: '2027-02-01', deadline: '2027-01-31' }, 'deadlineBeforeStart'],
  [{ progress: 101 }, 'badProgress'],
  [{ reminderOffsetsDays: [31] }, 'badOffsets'],
  [{ reminderOffsetsDays: [0, 1, 2, 3] }, 'badOffsets'],
])('a new project with %j: %s', (fields, refusal) => {
  expect(new Books().attempt(createProject('p', { name: 'Site', ...fields })).refusal).toBe(refusal);
});

describe('status history', () => {
  test('starts at a past start date, and the current status writes nothing', () => {
    const { statusChanges } = new Books()
      .project('site', { startDate: '2026-12-01' })
      .run(change({ status: 'awarded' }))
      .bundle('site');
    expect(statusChanges.map(({ from, to, at }) => [from, to, dayAt(at)])).toEqual([
      [undefined, 'awarded', '2026-12-01'],
    ]);
  });

  test('totals the days in each status, and a date moves only between its neighbours', () => {
    const books = new Books(sampleBusiness(TODAY));
    const hold = books.bundle('site').statusChanges[1].id;
    expect(books.attempt(correctStatusChange('site', hold, { day: '2026-12-22' })).refusal).toBe(
      'outsideNeighbours',
    );
    expect(
      daysByStatus(books.run(correctStatusChange('site', hold, { day: '2026-12-11' })).bundle('site'), TODAY),
    ).toEqual([
      ['awarded', 34],
      ['on_hold', 10],
    ]);
  });

  test('is always an unbroken chain that ends in the current status, even with a wandering clock', () => {
    const status = fc.constantFrom(...PROJECT_STATUSES);
    const offset = fc.integer({ min: -20, max: 20 });
    const step = fc.record({
      kind: fc.nat(3),
      status,
      on: offset,
      day: offset,
      progress: fc.constantFrom(0, 40, 100),
      yes: fc.boolean(),
      which: fc.nat(),
    });
    fc.assert(
      fc.property(status, fc.array(step, { minLength: 10, maxLength: 40 }), (first, steps) => {
        const milestone = { id: 'm', projectId: 'site', title: 'Launch' };
        const books = new Books()
          .project('site', { status: first, deadline: TODAY })
          .due('site', 'a', 100)
          .run(saveMilestone(milestone));
        for (const { kind, status: wanted, on, day, progress, yes, which } of steps) {
          const before = books.bundle('site');
          const command = [
            change({ status: wanted }),
            change({ progress }),
            tickMilestone(milestone, yes),
            correctStatusChange('site', before.statusChanges[which % before.statusChanges.length].id, {
              day: books.at(day),
            }),
          ][kind];
          books.on(on).attempt(command, {
            fillProgress: yes,
            markCompleted: yes,
            waiveDueIds: [],
            deadline: books.at(30),
          });

          const { project, statusChanges } = books.bundle('site');
          expect(statusChanges.map(({ from }) => from)).toEqual([
            undefined,
            ...statusChanges.slice(0, -1).map(({ to }) => to),
          ]);
          expect(statusChanges.map(({ at }) => at)).toEqual(statusChanges.map(({ at }) => at).sort());
          expect(statusChanges.at(-1).to).toBe(kind === 0 ? wanted : project.status);
          expect(statusChanges.length - before.statusChanges.length).toBe(
            Number(project.status !== before.project.status),
          );
        }
      }),
      { seed: 3, numRuns: 150 },
    );
  });
});

describe('progress', () => {
  test('changes on one day merge into one', () => {
    const books = withDues()
      .on(-1)
      .run(change({ progress: 10 }))
      .on(0)
      .run(change({ progress: 30 }, { progress: 'Draft' }))
      .run(change({ progress: 25 }));
    expect(books.all('progressChanges').map(({ from, to, note }) => [from, to, note])).toEqual([
      [0, 10, undefined],
      [10, 25, 'Draft'],
    ]);
  });

  test('is raised by a milestone, rounded down, and never lowered', () => {
    const books = withDues();
    const [one, two] = ['1', '2', '3'].map(
      (id) => books.run(saveMilestone({ id, projectId: 'site', title: id })) && { id, projectId: 'site' },
    );
    const after = (command) => books.run(command).bundle('site').project.progress;
    expect(
      [
        tickMilestone(one, true),
        tickMilestone(two, true),
        tickMilestone(two, false),
        change({ progress: 90 }),
        tickMilestone(two, true),
      ].map(after),
    ).toEqual([33, 66, 66, 90, 90]);
  });

  test.each([
    [{ progress: 35 }, 'on_track'],
    [{ progress: 34 }, 'behind'],
    [{ progress: 0 }, undefined],
    [{ progress: 0, deadline: '2027-01-13' }, 'late'],
    [{ progress: 100, deadline: '2027-01-13' }, undefined],
    [{ progress: 1, status: 'on_hold' }, undefined],
  ])('halfway through, the pace of %j is %s', (fields, pace) => {
    expect(
      paceOf({ status: 'awarded', startDate: '2027-01-04', deadline: '2027-01-24', ...fields }, TODAY),
    ).toBe(pace);
  });
});

test('a duplicate shifts its dues and milestones, and leaves receipts and history behind', () => {
  const books = new Books(sampleBusiness(TODAY));
  const copy = books
    .run(duplicateProject('site', 'copy', copyFields(books.bundle('site'), '2027-03-01')))
    .bundle('copy');
  expect(copy).toMatchObject({
    project: { progress: 0, deadline: '2027-04-19' },
    receipts: [],
    statusChanges: [{ to: 'awarded' }],
    progressChanges: [],
  });
  expect(copy.dues.map(({ dueDate }) => dueDate)).toEqual(['2027-03-03', '2027-04-08', '2027-05-03']);
  expect(copy.milestones[1]).toEqual({
    id: expect.any(String),
    projectId: 'copy',
    title: 'Design sign-off',
    date: '2027-03-29',
    paymentDueId: copy.dues[1].id,
  });
});

test('dues can fall short of the contract, or pass it', () => {
  const figures = (contractValue) =>
    contractFigures(withDues(600).run(change({ contractValue })).bundle('site'), TODAY);
  expect([figures(1000), figures(500)]).toMatchObject([
    { noDueYet: 400, overContract: 0 },
    { noDueYet: 0, overContract: 100 },
  ]);
});

test('the Free limit stops a new, duplicated or reopened project, and never an edit', () => {
  const books = new Books().project('site', { status: 'completed' });
  for (let count = 1; count <= 10; count += 1) books.project(`open ${count}`);
  books.pro = false;
  for (const command of [
    createProject('x', { name: 'x' }),
    duplicateProject('site', 'x', { name: 'x' }),
    change({ status: 'on_hold' }),
  ]) {
    expect(books.attempt(command).question).toEqual({ kind: 'projectLimit' });
  }
  expect(books.attempt(changeProject('open 1', { status: 'on_hold' })).kind).toBe('accepted');
  expect(books.attempt(createProject('x', { name: 'x', status: 'cancelled' })).kind).toBe('accepted');
});

describe('the list', () => {
  const { ledger } = new Books()
    .project('Phase 10', { deadline: '2027-03-01', contractValue: 5 })
    .project('Éclair', { client: 'Søren' })
    .project('phase 2', { deadline: '2027-02-01', contractValue: 9 })
    .project('Zinc', { deadline: '2027-01-01', status: 'completed' });
  const names = (bundles) => bundles.map(({ project }) => project.name).join(', ');

  test.each([
    ['deadline', false, 'phase 2, Phase 10, Éclair, Zinc'],
    ['deadline', true, 'Phase 10, phase 2, Éclair, Zinc'],
    ['name', false, 'Éclair, phase 2, Phase 10, Zinc'],
    ['value', false, 'Phase 10, phase 2, Zinc, Éclair'],
    ['value', true, 'phase 2, Phase 10, Zinc, Éclair'],
  ])('sorts by %s, descending %s', (by, descending, expected) => {
    expect(names(sortProjects(ledger, by, descending))).toBe(expected);
  });

  test('searches names and clients, ignoring case and accents', () => {
    expect(names(filterProjects(ledger.bundles, { query: ' soren ECLAIR' }, TODAY).bundles)).toBe('Éclair');
  });
});

test('a duplicate of a project with no start date begins with its earliest due', () => {
  const books = withDues().due('site', 'a', 100, -45).due('site', 'b', 100, -4);
  const { dues } = books
    .run(duplicateProject('site', 'copy', copyFields(books.bundle('site'), TODAY)))
    .bundle('copy');
  expect(dues.map(({ dueDate }) => dueDate)).toEqual([TODAY, books.at(41)]);
});
