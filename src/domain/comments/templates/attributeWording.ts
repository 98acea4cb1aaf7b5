interface AttributeWording {
  /** Replaces the descriptor's term as the subject of a statement. */
  subject?: string;
  /** Replaces a scale label after "is". */
  complements?: Partial<Record<string, string>>;
  /** What the style expects instead. Naming the excess would repeat the label: "sweet, too sweet". */
  targets?: Record<'tooLow' | 'tooHigh', string>;
}

/** By descriptor key, for both template sets. */
export const ATTRIBUTE_WORDING: Partial<Record<string, AttributeWording>> = {
  color: {targets: {tooLow: 'a darker shade', tooHigh: 'a paler shade'}},
  clarity: {
    subject: 'beer',
    complements: {brilliant: 'brilliantly clear'},
    targets: {tooLow: 'more haze', tooHigh: 'better clarity'},
  },
  head_size: {
    subject: 'head',
    complements: {medium: 'of medium size'},
    targets: {tooLow: 'a bigger one', tooHigh: 'a smaller one'},
  },
  head_color: {subject: 'shade of the foam', targets: {tooLow: 'a darker one', tooHigh: 'a lighter one'}},
  retention: {targets: {tooLow: 'more staying power', tooHigh: 'a head that settles sooner'}},
  balance: {
    complements: {malty: 'on the malty side', bitter: 'on the bitter side', sour: 'on the sour side'},
    targets: {tooLow: 'a shift toward bitterness', tooHigh: 'a shift toward the malt'},
  },
  finish: {complements: {medium: 'medium in sweetness'}, targets: {tooLow: 'a sweeter one', tooHigh: 'a drier one'}},
  body: {targets: {tooLow: 'more weight', tooHigh: 'less weight'}},
};
