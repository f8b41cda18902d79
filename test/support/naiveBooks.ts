const sum = (records) => records.reduce((total, { amount }) => total + amount, 0);

/** The money rules at their plainest: one list of records, searched again for every figure. */
export class NaiveBooks {
  dues = [];
  records = [];

  due(id) {
    return this.dues.find((due) => due.id === id);
  }
  of(id, ...kinds) {
    return this.records.filter(({ dueId, kind }) => dueId === id && kinds.includes(kind));
  }
  total(id, ...kinds) {
    return sum(this.of(id, ...kinds));
  }
  movesInto(id) {
    return this.records.filter(({ toDueId }) => toDueId === id);
  }
  net(id) {
    return (
      this.due(id).amount -
      this.total(id, 'receipt', 'tax', 'forgiven') +
      this.total(id, 'refund', 'move') -
      sum(this.movesInto(id))
    );
  }
  balance(id) {
    return Math.max(this.net(id), 0);
  }
  credit(id) {
    return Math.max(-this.net(id), 0);
  }
  drop(isGoing) {
    this.records = this.records.filter((record) => !isGoing(record));
  }

  /** One unit at a time, until nothing is left to settle. */
  settle() {
    const newest = (records) => records.findLast(({ amount }) => amount > 0);
    const shrinkWhile = (pick) => {
      for (let record; (record = this.dues.map(({ id }) => pick(id)).find(Boolean));) record.amount -= 1;
    };
    shrinkWhile((id) => this.net(id) > 0 && newest(this.of(id, 'move')));
    shrinkWhile((id) => this.net(id) < 0 && (newest(this.of(id, 'forgiven')) ?? newest(this.movesInto(id))));
    this.drop(({ amount }) => amount === 0);
  }

  /** Runs a change, and takes it back if it returns false or breaks a rule. */
  attempt(change) {
    const before = JSON.stringify(this);
    const isSound = ({ id, amount }) =>
      this.total(id, 'refund') <= this.total(id, 'receipt') && this.total(id, 'tax') <= amount;
    const isAccepted = change() !== false && this.dues.every(isSound);
    if (isAccepted) this.settle();
    else Object.assign(this, JSON.parse(before));
    return isAccepted;
  }
}
