/** `unsuitable` is for an attribute that the judge marked inappropriate with no evident direction. */
export const ATTRIBUTE_ADVICE = {
  'malt.tooLow':
    'For more malt character, use fresh, more flavorful base malt or extract, or raise the starting gravity slightly.',
  'malt.tooHigh':
    'To rein in the malt, use a more neutral base and less specialty malt, or lower the starting gravity slightly.',
  'hops.tooLow': 'For more {nouns}, add more fresh hops late in the process and keep oxygen out at packaging.',
  'hops.tooHigh': 'For less {nouns}, reduce the late additions and any dry hops.',
  'esters.tooLow': 'For more esters, choose a more expressive yeast or ferment a few degrees warmer.',
  'esters.tooHigh': 'For fewer esters, ferment cooler, pitch more healthy yeast or choose a cleaner strain.',
  'color.tooLow':
    'To deepen the color, add a little darker malt; a dehusked roasted malt adds color with little flavor.',
  'color.tooHigh':
    'To lighten the color, use paler malt or fresher, lighter extract, and avoid a long or concentrated boil.',
  'clarity.tooLow':
    'For the haze this style expects, use more wheat or oats or a less flocculent yeast, and skip any fining or filtering.',
  'clarity.tooHigh':
    'For better clarity, try kettle finings, a longer cold rest and a careful transfer off the sediment.',
  'head_size.tooLow': 'For a bigger head, check the carbonation level and add some wheat or other foam-building malt.',
  'head_size.tooHigh':
    'For a smaller head, carbonate a little less and confirm that fermentation is complete before packaging.',
  'retention.tooLow':
    'For longer-lasting foam, add some wheat or flaked barley, and keep oils and detergent residue away from the beer.',
  'retention.tooHigh': 'For a head that settles sooner, reduce any wheat, flaked grain or dextrin malt.',
  'head_color.tooLow': 'For a darker head, use a little more roasted grain.',
  'head_color.tooHigh': 'For a paler head, use less of the darkest malts.',
  'bitterness.tooLow':
    'For firmer bitterness, increase the bittering hops, allowing for their age and alpha acid content.',
  'bitterness.tooHigh':
    'For gentler bitterness, reduce the bittering hops, and count what any late additions contribute.',
  'balance.tooLow': 'To move the balance away from the malt, raise the bitterness a little or ferment the beer drier.',
  'balance.tooHigh':
    'To move the balance toward the malt, ease off the bittering hops or give them more malt to lean on.',
  'sour_balance.tooLow':
    'To tip the balance toward sourness, let the souring run longer and keep hopping low, as hops inhibit lactic bacteria.',
  'sour_balance.tooHigh': 'To bring the sourness into balance, end the souring sooner or blend with a milder batch.',
  'finish.tooLow': 'For a softer finish, choose a less attenuative yeast, or raise any mash temperature slightly.',
  'finish.tooHigh':
    'For a drier finish, pitch plenty of an attenuative yeast and make the wort more fermentable, with a cooler mash or a little sugar in place of malt.',
  'body.tooLow': 'For more body, add some dextrin malt or flaked grain, or raise any mash temperature slightly.',
  'body.tooHigh':
    'For a lighter body, make the wort more fermentable, reduce any dextrin or crystal malt and let fermentation finish fully.',
  'carbonation.tooLow':
    'For more carbonation, raise the priming sugar or the CO2 pressure, allow enough time and check the seals.',
  'carbonation.tooHigh':
    'For less carbonation, reduce the priming sugar or the CO2 pressure, and confirm final gravity before packaging.',
  'warmth.tooLow':
    'For the alcohol presence this style expects, raise the starting gravity and make sure it ferments out fully.',
  'warmth.tooHigh':
    'To make the alcohol less noticeable, check the starting gravity against the style and keep early fermentation cool.',
  'creaminess.tooLow': 'For a creamier texture, add some oats, wheat or flaked barley.',
  'creaminess.tooHigh': 'For a leaner texture, reduce any oats, wheat or dextrin malt and ferment the beer drier.',
  'astringency.tooLow':
    'For the slight grip this style expects, use a little more of its tannic ingredients, such as dark grain, fruit skins or wood.',
  'astringency.tooHigh':
    'To reduce astringency, keep any steeping or sparge water below 170 °F (77 °C) and pH 6, and limit contact with hop matter or spices.',
  unsuitable:
    'Compare the {nouns} with that of a commercial beer you admire of the same kind, and adjust the recipe toward it.',
};

/** For a beer without a deduction. */
export const FINE_TUNING_ADVICE = {
  'tune.sourness': 'The sourness is at the gentle end of the style, so there is room to let it develop further.',
  'tune.hops':
    "The {nouns} is at the low end of the style's range; a slightly larger late addition would make it stand out.",
  'tune.malt': "The {nouns} is at the low end of the style's range; a more characterful base malt would add depth.",
  'tune.warmth':
    "The warmth is at the top of the style's range; a cooler start to fermentation or more aging would smooth it.",
  'tune.astringency':
    "The astringency is at the top of the style's range; gentler extraction of grain, hops or wood would leave more margin.",
  'tune.finish':
    "The finish is at the sweet end of the style's range; slightly more attenuation would make it easier to drink.",
  'tune.retention':
    "Head retention is at the short end of the style's range; a little wheat or flaked barley would extend it.",
  'tune.bitterness': "The bitterness is at the low end of the style's range; a few more IBUs would add definition.",
  'tune.carbonation': "Carbonation is at the low end of the style's range; a little more would lift the aroma.",
  'tune.body':
    "The body is at the light end of the style's range; a little dextrin malt or flaked grain would round it out.",
  'tune.tolerated_fault':
    'The style tolerates this much {nouns}, but watch that the level does not rise in later batches.',
  'tune.comparison': 'To fine-tune, taste it beside a fresh commercial {style} and change one variable per batch.',
  'tune.fresh_esters': 'Banana esters fade quickly, so keep the beer cold and enter it as young as you can.',
  'tune.aging':
    'The alcohol warmth should mellow with time, so cellar some of this batch and taste it again in six months.',
  'tune.fresh_ingredient':
    'Additions shift with age, so taste for the {nouns} again before each competition and keep the beer cold.',
  'tune.wood_aging':
    'Oak softens and integrates over time, so cellar some of this batch and taste it again in a few months.',
  'tune.fresh_hops':
    'The {nouns} will be the first thing to fade, so keep oxygen out at packaging, store the beer cold and enter it fresh.',
  'tune.brett_aging':
    'Brett character keeps developing in the package, so cellar some of this batch and taste it every few months to find its peak.',
  'tune.packaging': 'To show it at its best, keep oxygen out at packaging and store it cool and dark until judging.',
};
