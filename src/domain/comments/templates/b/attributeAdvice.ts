import type * as setA from '../a/attributeAdvice';

export const ATTRIBUTE_ADVICE: typeof setA.ATTRIBUTE_ADVICE = {
  'malt.tooLow': 'I would build up the malt with a richer base, or with a yeast that accentuates it.',
  'malt.tooHigh': 'I would simplify the recipe toward a lighter base malt, so that the malt steps back.',
  'hops.tooLow': 'I would increase the late hops and enter the beer as fresh as possible, to lift the {nouns}.',
  'hops.tooHigh': 'I would move some of the hops earlier, or use fewer at the end, to tone down the {nouns}.',
  'esters.tooLow': 'I would let fermentation run a little warmer, or try a fruitier strain, to bring out the esters.',
  'esters.tooHigh': 'I would lower the fermentation temperature and increase the pitch to hold the esters down.',
  'color.tooLow': 'I would work in a small amount of darker malt to bring the color into range.',
  'color.tooHigh':
    'I would trim the darkest ingredients and watch for darkening in the kettle, to bring the color into range.',
  'clarity.tooLow':
    'I would leave out any clarifying step and add some high-protein grain, so that the beer keeps its haze.',
  'clarity.tooHigh': 'I would give the beer more time near freezing, with finings if needed, to drop the haze.',
  'head_size.tooLow':
    'I would make sure the beer is fully carbonated, and try a little wheat or flaked barley, to raise more foam.',
  'head_size.tooHigh': 'I would check for excess carbonation, the usual reason for so much foam.',
  'retention.tooLow':
    'I would rinse equipment free of grease and cleaner, and keep the yeast healthy, since both help the head to last.',
  'retention.tooHigh': 'I would use less foam-building grain, as this style does not need so lasting a head.',
  'head_color.tooLow': 'I would raise the share of dark malt slightly to tint the foam.',
  'head_color.tooHigh': 'I would lower the share of dark malt to keep the foam lighter.',
  'bitterness.tooLow': 'I would aim for more IBUs, and check that the hops are fresh enough to deliver them.',
  'bitterness.tooHigh':
    'I would aim for fewer IBUs, and check that the water is not high in sulfate, which sharpens bitterness.',
  'balance.tooLow': 'I would set more bitterness against the malt, or lower the final gravity, to correct the balance.',
  'balance.tooHigh': 'I would lower the ratio of bitterness to gravity, so that the malt has more say in the balance.',
  'sour_balance.tooLow': 'I would let more acidity develop, or blend in a sourer batch, so that it leads the balance.',
  'sour_balance.tooHigh': 'I would leave more malt behind the acidity, or blend it down, for a gentler balance.',
  'finish.tooLow': 'I would aim for a slightly higher final gravity, so that the finish is less dry.',
  'finish.tooHigh':
    'I would aim for a lower final gravity, with healthy yeast and fewer unfermentable sugars, to dry out the finish.',
  'body.tooLow':
    'I would leave more dextrins in the beer, through the recipe or a less attenuative yeast, to fill out the body.',
  'body.tooHigh': 'I would lower the starting gravity a little, or push the attenuation, to lighten the body.',
  'carbonation.tooLow':
    'I would target more volumes of CO2, and make sure none is lost in filling or through the closure.',
  'carbonation.tooHigh':
    'I would target fewer volumes of CO2, and make sure fermentation is not continuing in the package.',
  'warmth.tooLow': "I would check the strength against the style's range, as the beer should show more of its alcohol.",
  'warmth.tooHigh':
    'I would lower the gravity a little, or ferment cooler with more yeast, so that the alcohol stays in the background.',
  'creaminess.tooLow':
    'I would try some flaked grain, and more chloride than sulfate in the water, to round out the texture.',
  'creaminess.tooHigh': 'I would cut back any flaked grain or lactose, since this style should feel leaner.',
  'astringency.tooLow':
    'I would allow more tannin from the grain, fruit or wood, as this style benefits from some grip.',
  'astringency.tooHigh':
    'I would look for where tannins get in, such as finely crushed or over-rinsed grain, alkaline water or a heavy load of hops, to ease the astringency.',
  unsuitable:
    'I would taste this beside a classic example and note how the {nouns} differs, then change one thing at a time.',
};

export const FINE_TUNING_ADVICE: typeof setA.FINE_TUNING_ADVICE = {
  'tune.sourness': 'I would try letting the acidity build a little more, as the style has room for it.',
  'tune.hops': 'I would try a few more late hops, as the style has room for more {nouns}.',
  'tune.malt': 'I would try a richer base malt, as the style has room for more {nouns}.',
  'tune.warmth': 'I would try giving it more time to mellow, as the warmth is near the limit for the style.',
  'tune.astringency':
    'I would try extracting a little less tannin, as the astringency is near the limit for the style.',
  'tune.finish': 'I would try a final gravity a point or two lower, as the style has room for a drier finish.',
  'tune.retention':
    'I would try a small share of foam-building grain, as the style has room for a longer-lasting head.',
  'tune.bitterness': 'I would try a slightly larger bittering addition, as the style has room for it.',
  'tune.carbonation': 'I would try slightly more carbonation, as the style has room for it.',
  'tune.body': 'I would try for a touch more body, as the style has room for it.',
  'tune.tolerated_fault': 'I would keep an eye on the {nouns}, since much more would count as a fault.',
  'tune.comparison':
    'I would set it next to a benchmark of the style in a blind tasting to find the last small differences.',
  'tune.packaging': 'I would protect it from air, heat and light on its way to the next competition.',
};
