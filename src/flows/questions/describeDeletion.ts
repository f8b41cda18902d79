import type { Deletion } from '@/domain/ledger/questions';
import type { MoneyFormat } from '@/domain/money/moneyFormat';
import { countOf, listOf } from '@/domain/text/phrases';

export function describeDeletion(
  { subject, name, dues, receipts, adjustments, milestones, received, owedAfter, knockOns }: Deletion,
  money: MoneyFormat,
): { title: string; detail: string } {
  const others = knockOns.length > 0 ? ' Credit that was moved goes back, which changes:' : '';
  if (subject === 'receipt') {
    const deductions = adjustments > 0 ? ', with the tax or fee that was entered with it' : '';
    return {
      title: `Delete this receipt of ${money.format(received)}?`,
      detail: `It is taken off ${dues > 1 ? countOf(dues, 'due') : name}${deductions}. ${money.format(owedAfter)} will be owed.${others}`,
    };
  }

  const going = [
    subject === 'project' ? dues > 0 && countOf(dues, 'due') : dues > 1 && countOf(dues - 1, 'later due'),
    receipts > 0 && `${countOf(receipts, 'receipt')} worth ${money.format(received)}`,
    adjustments > 0 &&
      countOf(adjustments, 'deduction, refund or credit move', 'deductions, refunds or credit moves'),
    milestones > 0 && countOf(milestones, 'milestone'),
    subject === 'project' && 'its history',
  ].filter((part) => part !== false);
  return {
    title: `Delete ${name}?`,
    detail:
      (going.length > 0 ? `This also deletes ${listOf(going)}.` : 'Nothing has been received for it.') +
      others,
  };
}
