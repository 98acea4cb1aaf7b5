import type * as setA from '../a/attributeAdvice';

export const ATTRIBUTE_ADVICE: typeof setA.ATTRIBUTE_ADVICE = {
  'malt.tooLow': 'I would build up the malt with a richer base, or with a yeast that accentuates it.',
  'malt.tooHigh': 'The malt should step back if you simplify the recipe around a lighter base.',
  'hops.tooLow': 'More late hops will lift the {nouns}, especially if you enter the beer fresh.',
  'hops.tooHigh': 'You could tone down the {nouns} by using fewer hops at the end.',
  'esters.tooLow': 'The esters should come up if you let fermentation run a little warmer or try a fruitier strain.',
  'esters.tooHigh':
    'Esters usually come down with a lower fermentation temperature and a bigger pitch, so I would start there.',
  'color.tooLow': 'You need only a small amount of darker malt to bring the color into range.',
  'color.tooHigh':
    'I would trim the darkest ingredients, and watch for darkening in the kettle, to get the color into range.',
  'clarity.tooLow':
    'The beer will keep its haze better if you leave out any clarifying step and add some high-protein grain.',
  'clarity.tooHigh': 'More time near freezing, with finings if you need them, should drop the haze.',
  'head_size.tooLow':
    'Try a little wheat or flaked barley to raise more foam, and make sure the beer is fully carbonated.',
  'head_size.tooHigh': 'So much foam usually means excess carbonation, which I would check first.',
  'retention.tooLow':
    'The head will last longer if your equipment is free of grease and cleaner and your yeast is healthy.',
  'retention.tooHigh': 'You can use less foam-building grain, as this style does not need so lasting a head.',
  'head_color.tooLow': 'A slightly larger share of dark malt would tint the foam for you.',
  'head_color.tooHigh': 'The foam will stay lighter if you lower the share of dark malt.',
  'bitterness.tooLow': 'Aim for more IBUs next time, and check that the hops are fresh enough to deliver them.',
  'bitterness.tooHigh':
    'Aim for fewer IBUs next time, and check your water for high sulfate, which sharpens bitterness.',
  'balance.tooLow':
    'You can correct the balance by setting more bitterness against the malt or by lowering the final gravity.',
  'balance.tooHigh': 'A lower ratio of bitterness to gravity would give your malt more say in the balance.',
  'sour_balance.tooLow': 'I would let more acidity develop, or blend in a sourer batch, until it leads the balance.',
  'sour_balance.tooHigh': 'The balance will be gentler if you leave more malt behind the acidity or blend it down.',
  'finish.tooLow': 'A final gravity a few points higher should take the dry edge off your finish.',
  'finish.tooHigh':
    'The finish should dry out if you reach a lower final gravity, with healthy yeast and fewer unfermentable sugars.',
  'body.tooLow': 'You could fill out the body with some flaked grain or dextrin malt.',
  'body.tooHigh': 'Consider starting from a slightly lower gravity, which will lighten the body.',
  'carbonation.tooLow':
    'It is worth targeting more volumes of CO2, and making sure none is lost in filling or through the closure.',
  'carbonation.tooHigh':
    'It is worth targeting fewer volumes of CO2, and making sure fermentation is not continuing in the package.',
  'warmth.tooLow': "I would check the strength against the style's range, as the beer should show more of its alcohol.",
  'warmth.tooHigh':
    'The alcohol will stay in the background if you lower the gravity a little or ferment cooler with more yeast.',
  'creaminess.tooLow':
    'Favoring chloride over sulfate in your water, perhaps with some oats, should round out the texture.',
  'creaminess.tooHigh': 'This style should feel leaner, so I would cut back any flaked grain or lactose.',
  'astringency.tooLow':
    'This style benefits from some grip, so you can allow more tannin from the grain, fruit or wood.',
  'astringency.tooHigh':
    'Astringency often comes from finely crushed or over-rinsed grain, alkaline water or a heavy load of hops, so see whether any of those applies.',
  unsuitable:
    'Taste this beside a well-regarded beer of its kind and note how the {nouns} differs, then change one thing at a time.',
};

export const FINE_TUNING_ADVICE: typeof setA.FINE_TUNING_ADVICE = {
  'tune.sourness': 'The style has room for more acidity, if you care to let it build.',
  'tune.hops': 'If you want to push it further, a few more late hops would lift the {nouns}.',
  'tune.malt': 'You might try a richer base malt, as the style has room for more {nouns}.',
  'tune.warmth': 'The warmth is near the limit for the style, so I would not brew it any stronger.',
  'tune.astringency':
    'I would try extracting a little less tannin, as the astringency is near the limit for the style.',
  'tune.finish': 'A final gravity a point or two lower is worth a try, since the finish could be drier and still fit.',
  'tune.retention': 'A small share of foam-building grain could give you a longer-lasting head.',
  'tune.bitterness': 'I think it could carry a slightly larger bittering addition.',
  'tune.carbonation': 'Slightly more carbonation might liven it up without taking it out of style.',
  'tune.body': 'There is room for a touch more body, should you want to experiment.',
  'tune.tolerated_fault': 'Keep an eye on the {nouns}, since much more would count as a fault.',
  'tune.comparison': 'A blind tasting next to a benchmark {style} will show you what differences remain.',
  'tune.fresh_esters': 'Banana is at its best in young beer, so brew close to the competition date.',
  'tune.aging': 'Do keep a few bottles somewhere cool and dark to see how the warmth softens with age.',
  'tune.fresh_ingredient':
    'Be sure to record the dose and timing behind the {nouns}, so that you can repeat the result.',
  'tune.wood_aging': 'Note how long the beer spent on wood, and keep a few bottles to see how the oak settles.',
  'tune.fresh_hops': 'Your {nouns} will show best if the beer is kept cold and judged young.',
  'tune.brett_aging': 'I hope you hold back a few bottles to follow how the Brett character evolves.',
  'tune.packaging': 'Protect the beer from air, heat and light on its way to the next competition.',
};
