const REVERSIBLE = ['commission', 'payout'];

export const titleKeyOf = ({ kind, amount_minor }) =>
  `${amount_minor > 0 && REVERSIBLE.includes(kind) ? 'reversed' : 'kind'}.${kind}`;
