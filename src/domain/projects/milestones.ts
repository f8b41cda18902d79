import { findBundle, withBundle } from '../ledger/bundles';
import { accept, refuse, type Command, type Context, type Outcome } from '../ledger/command';
import { dayExists, lineFits, unless, type Verdict } from '../ledger/refusals';
import type { Bundle, Ledger, Milestone } from '../ledger/types';
import { withoutRecord, withRecord } from '../lists';
import { accountsOf } from '../payments/account';
import { tidy } from '../text/searchText';
import { changeProject } from './commands';

type MilestoneRef = Pick<Milestone, 'id' | 'projectId'>;

export function titleIsValid(title: string): Verdict {
  return unless(tidy(title) !== '', 'titleMissing') ?? lineFits(tidy(title));
}

export function saveMilestone({
  id,
  projectId,
  date,
  paymentDueId,
  ...input
}: Omit<Milestone, 'doneAt'>): Command {
  return (ledger) => {
    const bundle = findBundle(ledger, projectId);
    if (!bundle || (paymentDueId && !accountsOf(bundle).byId.has(paymentDueId))) return refuse('missing');
    const title = tidy(input.title);
    const invalid = titleIsValid(title) ?? dayExists(date);
    if (invalid) return refuse(invalid);

    const doneAt = bundle.milestones.find((milestone) => milestone.id === id)?.doneAt;
    return accept(
      withBundle(ledger, {
        ...bundle,
        milestones: withRecord(bundle.milestones, { id, projectId, title, date, paymentDueId, doneAt }),
      }),
    );
  };
}

export function deleteMilestone(ref: MilestoneRef): Command {
  return onMilestone(ref, (bundle, _, put) => accept(put(withoutRecord(bundle.milestones, ref.id))));
}

export function moveMilestone(ref: MilestoneRef, step: -1 | 1): Command {
  return onMilestone(ref, (bundle, milestone, put) => {
    const milestones = withoutRecord(bundle.milestones, ref.id);
    milestones.splice(Math.max(bundle.milestones.indexOf(milestone) + step, 0), 0, milestone);
    return accept(put(milestones));
  });
}

/** Ticking raises progress to the share of milestones done. Nothing here lowers it. */
export function tickMilestone(ref: MilestoneRef, isDone: boolean): Command {
  return onMilestone(ref, (bundle, milestone, put, context) => {
    const milestones = withRecord(bundle.milestones, {
      ...milestone,
      doneAt: isDone ? (milestone.doneAt ?? context.now) : undefined,
    });
    const share = Math.floor((100 * milestones.filter(({ doneAt }) => doneAt).length) / milestones.length);
    const raises = isDone && share > bundle.project.progress;
    return raises
      ? changeProject(ref.projectId, { progress: share })(put(milestones), context)
      : accept(put(milestones));
  });
}

function onMilestone(
  ref: MilestoneRef,
  act: (
    bundle: Bundle,
    milestone: Milestone,
    put: (milestones: Milestone[]) => Ledger,
    context: Context,
  ) => Outcome,
): Command {
  return (ledger, context) => {
    const bundle = findBundle(ledger, ref.projectId);
    const milestone = bundle?.milestones.find(({ id }) => id === ref.id);
    if (!bundle || !milestone) return refuse('missing');
    return act(bundle, milestone, (milestones) => withBundle(ledger, { ...bundle, milestones }), context);
  };
}
