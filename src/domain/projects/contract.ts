import type { Day } from '../days/day';
import type { Bundle } from '../ledger/types';
import { sumOf, type Minor } from '../money/amount';
import { figuresOf } from '../summary/projectFigures';

/** A project's money, set against its contract value. */
export interface ContractFigures {
  balance: Minor;
  received: Minor;
  refunded: Minor;
  /** Tax, fees, write-offs and waivers. */
  deducted: Minor;
  overdue: Minor;
  toCome: Minor;
  credit: Minor;
  noDueYet: Minor;
  overContract: Minor;
}

export function contractFigures(bundle: Bundle, today: Day): ContractFigures {
  const { accounts, overdue } = figuresOf(bundle, today);
  const { balance, received, credit, billed, all } = accounts;
  const contract = bundle.project.contractValue ?? billed;
  return {
    balance,
    received,
    refunded: sumOf(all, ({ refunded }) => refunded),
    deducted: sumOf(bundle.deductions, ({ amount }) => amount),
    overdue,
    toCome: balance - overdue,
    credit,
    noDueYet: Math.max(contract - billed, 0),
    overContract: Math.max(billed - contract, 0),
  };
}
