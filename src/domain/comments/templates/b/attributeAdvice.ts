import type * as setA from '../a/attributeAdvice';

export const ATTRIBUTE_ADVICE: typeof setA.ATTRIBUTE_ADVICE = {
  'malt.tooLow': '{opener} build up the malt with a richer base, or with a yeast that accentuates it.',
  'malt.tooHigh': '{opener} simplify the recipe toward a lighter base malt, so that the malt steps back.',
  'hops.tooLow': '{opener} increase the late hops and enter the beer as fresh as possible, to lift the {nouns}.',
  'hops.tooHigh': '{opener} move some of the hops earlier, or use fewer at the end, to tone down the {nouns}.',
  'esters.tooLow': '{opener} let fermentation run a little warmer, or try a fruitier strain, to bring out the esters.',
  'esters.tooHigh': '{opener} lower the fermentation temperature and increase the pitch to hold the esters down.',
  'color.tooLow': '{opener} work in a small amount of darker malt to bring the color into range.',
  'color.tooHigh':
    '{opener} trim the darkest ingredients and watch for darkening in the kettle, to bring the color into range.',
  'clarity.tooLow':
    '{opener} leave out any clarifying step and add some high-protein grain, so that the beer keeps its haze.',
  'clarity.tooHigh': '{opener} give the beer more time near freezing, with finings if needed, to drop the haze.',
  'head_size.tooLow':
    '{opener} make sure the beer is fully carbonated, and try a little wheat or flaked barley, to raise more foam.',
  'head_size.tooHigh': '{opener} check for excess carbonation, the usual reason for so much foam.',
  'retention.tooLow':
    '{opener} rinse equipment free of grease and cleaner, and keep the yeast healthy, since both help the head to last.',
  'retention.tooHigh': '{opener} use less foam-building grain, as this style does not need so lasting a head.',
  'head_color.tooLow': '{opener} raise the share of dark malt slightly to tint the foam.',
  'head_color.tooHigh': '{opener} lower the share of dark malt to keep the foam lighter.',
  'bitterness.tooLow': '{opener} aim for more IBUs, and check that the hops are fresh enough to deliver them.',
  'bitterness.tooHigh':
    '{opener} aim for fewer IBUs, and check that the water is not high in sulfate, which sharpens bitterness.',
  'balance.tooLow':
    '{opener} set more bitterness against the malt, or lower the final gravity, to correct the balance.',
  'balance.tooHigh': '{opener} lower the ratio of bitterness to gravity, so that the malt has more say in the balance.',
  'sour_balance.tooLow': '{opener} let more acidity develop, or blend in a sourer batch, so that it leads the balance.',
  'sour_balance.tooHigh': '{opener} leave more malt behind the acidity, or blend it down, for a gentler balance.',
  'finish.tooLow': '{opener} aim for a slightly higher final gravity, so that the finish is less dry.',
  'finish.tooHigh':
    '{opener} aim for a lower final gravity, with healthy yeast and fewer unfermentable sugars, to dry out the finish.',
  'body.tooLow':
    '{opener} leave more dextrins in the beer, through the recipe or a less attenuative yeast, to fill out the body.',
  'body.tooHigh': '{opener} lower the starting gravity a little, or push the attenuation, to lighten the body.',
  'carbonation.tooLow':
    '{opener} target more volumes of CO2, and make sure none is lost in filling or through the closure.',
  'carbonation.tooHigh':
    '{opener} target fewer volumes of CO2, and make sure fermentation is not continuing in the package.',
  'warmth.tooLow':
    "{opener} check the strength against the style's range, as the beer should show more of its alcohol.",
  'warmth.tooHigh':
    '{opener} lower the gravity a little, or ferment cooler with more yeast, so that the alcohol stays in the background.',
  'creaminess.tooLow':
    '{opener} try some flaked grain, and more chloride than sulfate in the water, to round out the texture.',
  'creaminess.tooHigh': '{opener} cut back any flaked grain or lactose, since this style should feel leaner.',
  'astringency.tooLow':
    '{opener} allow more tannin from the grain, fruit or wood, as this style benefits from some grip.',
  'astringency.tooHigh':
    '{opener} look for where tannins get in, such as finely crushed or over-rinsed grain, alkaline water or a heavy load of hops, to ease the astringency.',
  unsuitable:
    '{opener} taste this beside a well-regarded beer of its kind and note how the {nouns} differs, then change one thing at a time.',
};

export const FINE_TUNING_ADVICE: typeof setA.FINE_TUNING_ADVICE = {
  'tune.sourness': '{opener} try letting the acidity build a little more, as the style has room for it.',
  'tune.hops': '{opener} try a few more late hops, as the style has room for more {nouns}.',
  'tune.malt': '{opener} try a richer base malt, as the style has room for more {nouns}.',
  'tune.warmth': '{opener} give the beer more time to mellow, as the warmth is near the limit for the style.',
  'tune.astringency':
    '{opener} try extracting a little less tannin, as the astringency is near the limit for the style.',
  'tune.finish': '{opener} try a final gravity a point or two lower, as the style has room for a drier finish.',
  'tune.retention':
    '{opener} try a small share of foam-building grain, as the style has room for a longer-lasting head.',
  'tune.bitterness': '{opener} try a slightly larger bittering addition, as the style has room for it.',
  'tune.carbonation': '{opener} try slightly more carbonation, as the style has room for it.',
  'tune.body': '{opener} try for a touch more body, as the style has room for it.',
  'tune.tolerated_fault': '{opener} keep an eye on the {nouns}, since much more would count as a fault.',
  'tune.comparison':
    '{opener} set it next to a benchmark {style} in a blind tasting to find the remaining differences.',
  'tune.fresh_esters': '{opener} brew close to the competition date, since the banana is at its best in young beer.',
  'tune.aging': '{opener} keep a few bottles somewhere cool and dark to see how the warmth softens with age.',
  'tune.fresh_ingredient': '{opener} record the dose and timing behind the {nouns}, so that you can repeat the result.',
  'tune.wood_aging':
    '{opener} note how long the beer spent on wood, and keep a few bottles to see how the oak settles.',
  'tune.fresh_hops': '{opener} time the next batch to be judged young, and keep it cold, to preserve the {nouns}.',
  'tune.brett_aging':
    '{opener} hold back a few bottles and follow how the Brett character evolves before you enter it again.',
  'tune.packaging': '{opener} protect the beer from air, heat and light on its way to the next competition.',
};
