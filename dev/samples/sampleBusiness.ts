import type { Day } from '@/domain/days/day';
import type { Ledger } from '@/domain/ledger/types';
import { changeProject } from '@/domain/projects/commands';
import { saveMilestone, tickMilestone } from '@/domain/projects/milestones';
import { Scribe } from './Scribe';

/** A small design studio, a few months into its year. */
export function sampleBusiness(today: Day): Ledger {
  const books = new Scribe(today);
  const milestone = (projectId: string, title: string, dueIn: number, paymentDueId?: string): Scribe =>
    books.run(
      saveMilestone({ id: `${projectId} ${title}`, projectId, title, date: books.at(dueIn), paymentDueId }),
    );
  const tick = (projectId: string, title: string, on: number): Scribe =>
    books.on(on).run(tickMilestone({ id: `${projectId} ${title}`, projectId }, true));

  books.on(-100).project('menu', {
    name: 'Menu photography',
    client: 'Osteria Nove',
    startDate: books.at(-100),
    deadline: books.at(-31),
    contractValue: 405_000,
  });
  books
    .due('menu', 'shoot', 340_000, -90, 'Two shoot days')
    .due('menu', 'retouching', 65_000, -17, 'Retouching');
  books.on(-81).receipt('shoot', 340_000, { reference: 'TRF-19802' });
  books.on(-31).run(changeProject('menu', { status: 'completed', progress: 100 }));

  books.on(-75).project('booking', {
    name: 'Booking app',
    client: 'Lumen Yoga',
    startDate: books.at(-75),
    deadline: books.at(60),
    contractValue: 795_000,
  });
  books.due('booking', 'phase-1', 520_000, -60, 'Phase 1').due('booking', 'phase-2', 275_000, 37, 'Phase 2');
  books.on(-60).receipt('phase-1', 517_500, { fee: 2500 });
  books.on(-35).run(changeProject('booking', { progress: 45 }, { progress: 'Class schedule works' }));
  books
    .on(-20)
    .run(changeProject('booking', { status: 'on_hold' }, { status: 'Their second studio opens first' }));

  books
    .on(-50)
    .project('booth', { name: 'Trade show booth', client: 'Alder Tools' })
    .due('booth', 'cancellation', 40_000, 8, 'Cancellation fee');
  books.on(-12).run(changeProject('booth', { status: 'cancelled' }, { status: 'The show was called off' }), {
    waiveDueIds: [],
  });

  books.on(-44).project('site', {
    name: 'Site redesign',
    client: 'Harbor Coffee',
    startDate: books.at(-44),
    deadline: books.at(-1),
    contractValue: 650_000,
    isKey: true,
    notes: 'Six pages and a shop. Go live before the spring menu.',
  });
  books
    .due('site', 'deposit', 180_000, -42, 'Deposit')
    .due('site', 'sign-off', 240_000, -6, 'Design sign-off')
    .due('site', 'launch', 180_000, 19, 'Launch');
  milestone('site', 'Wireframes', -33);
  milestone('site', 'Design sign-off', -16, 'sign-off');
  milestone('site', 'Launch', 5, 'launch');
  books.on(-42).receipt('deposit', 180_000, { reference: 'TRF-20117' });
  tick('site', 'Wireframes', -33);
  books.on(-30).run(changeProject('site', { status: 'on_hold' }, { status: 'Waiting for photos' }));
  books.on(-24).run(changeProject('site', { status: 'awarded', deadline: books.at(5) }));
  tick('site', 'Design sign-off', -16);
  books.on(-6).receipt('sign-off', 100_000, { reference: 'TRF-20544' });
  books.on(-2).run(changeProject('site', { progress: 80 }, { progress: 'Checkout pages built' }));

  books.on(-35).project('brand', {
    name: 'Brand identity',
    client: 'Fern & Field',
    startDate: books.at(-35),
    deadline: books.at(15),
    contractValue: 825_000,
    isKey: true,
  });
  books
    .due('brand', 'concepts', 250_000, -28, 'Concepts')
    .due('brand', 'artwork', 575_000, 22, 'Final artwork');
  books.on(-25).receipt('concepts', 250_000, { method: 'card' });
  books.on(-9).run(changeProject('brand', { progress: 35 }));
  books.on(-3).receipt('artwork', 125_000);

  return books.on(-4).project('report', {
    name: 'Annual report',
    client: 'Kestrel Trust',
    status: 'pipeline',
    deadline: books.at(43),
    contractValue: 480_000,
  }).ledger;
}
