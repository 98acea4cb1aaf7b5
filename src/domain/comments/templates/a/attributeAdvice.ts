/** `unsuitable` is for an attribute that the judge marked inappropriate with no evident direction. */
export const ATTRIBUTE_ADVICE = {
  'malt.tooLow':
    'For more malt character, use fresh, more flavorful base malt or extract, or raise the starting gravity slightly.',
  'malt.tooHigh': 'To rein in the malt, use a more neutral base and less specialty malt.',
  'hops.tooLow': 'Build up the {nouns} with a larger late addition of fresh hops, and keep oxygen out at packaging.',
  'hops.tooHigh': 'Smaller late additions and fewer dry hops, if any, would bring the {nouns} into range.',
  'esters.tooLow': 'For more esters, choose a more expressive yeast or ferment a few degrees warmer.',
  'esters.tooHigh':
    'A cooler fermentation, a larger pitch of healthy yeast or a cleaner strain would hold the esters down.',
  'color.tooLow':
    'To deepen the color, add a little darker malt; a dehusked roasted malt adds color with little flavor.',
  'color.tooHigh':
    'To lighten the color, use paler malt or fresher, lighter extract, and avoid a long or concentrated boil.',
  'clarity.tooLow':
    'For the haze this style expects, use more wheat or oats or a less flocculent yeast, and skip any fining or filtering.',
  'clarity.tooHigh': 'Kettle finings, a longer cold rest and a careful transfer would improve the clarity.',
  'head_size.tooLow': 'For a bigger head, check the carbonation level and add some wheat or other foam-building malt.',
  'head_size.tooHigh':
    'For a smaller head, carbonate a little less and confirm that fermentation is complete before packaging.',
  'retention.tooLow':
    'For longer-lasting foam, keep oils and detergent residue away from the beer, and skip any long protein rest.',
  'retention.tooHigh': 'For a head that settles sooner, reduce any wheat, flaked grain or dextrin malt.',
  'head_color.tooLow': 'For a darker head, use a little more roasted grain.',
  'head_color.tooHigh': 'For a paler head, cut back any dark or crystal malt.',
  'bitterness.tooLow':
    'Firm up the bitterness with a larger early hop addition, allowing for the age and alpha acid content of the hops.',
  'bitterness.tooHigh':
    'For gentler bitterness, reduce the bittering hops, and count what any late additions contribute.',
  'balance.tooLow': 'To move the balance away from the malt, raise the bitterness a little or ferment the beer drier.',
  'balance.tooHigh':
    'To move the balance toward the malt, ease off the bittering hops or give them more malt to lean on.',
  'sour_balance.tooLow':
    'To tip the balance toward sourness, let the souring run longer and keep hopping low, as hops inhibit lactic bacteria.',
  'sour_balance.tooHigh': 'To bring the sourness into balance, end the souring sooner or blend with a milder batch.',
  'finish.tooLow': 'For a softer finish, choose a less attenuative yeast or add a little crystal malt.',
  'finish.tooHigh':
    'For a drier finish, pitch plenty of an attenuative yeast and make the wort more fermentable, with a cooler mash or a little sugar in place of malt.',
  'body.tooLow': 'Some dextrin malt, or a warmer mash if you use one, would fill out the body.',
  'body.tooHigh':
    'A slightly lower starting gravity, with less of any dextrin malt or flaked grain, would lighten the body.',
  'carbonation.tooLow':
    'Bring the carbonation up with more priming sugar or CO2 pressure, allow it enough time and check the seals.',
  'carbonation.tooHigh':
    'For less carbonation, reduce the priming sugar or the CO2 pressure, and confirm final gravity before packaging.',
  'warmth.tooLow':
    'For the alcohol presence this style expects, raise the starting gravity and make sure it ferments out fully.',
  'warmth.tooHigh':
    'To make the alcohol less noticeable, check the starting gravity against the style and keep early fermentation cool.',
  'creaminess.tooLow': 'Oats or flaked barley would make the texture creamier.',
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
  'tune.hops': 'A slightly larger late addition would make the {nouns} stand out more without leaving the style.',
  'tune.malt': 'The style has room for more {nouns}, which a richer base malt would supply.',
  'tune.warmth': "The warmth is at the top of the style's range; a cooler start to fermentation would smooth it.",
  'tune.astringency': 'Any more astringency would be too much, so go gently when extracting grain, hops or wood.',
  'tune.finish':
    'The finish is as sweet as the style goes; slightly more attenuation would make the beer easier to drink.',
  'tune.retention': 'To help the head last longer, try a little wheat or flaked barley.',
  'tune.bitterness': 'A few more IBUs would add definition and still be in style.',
  'tune.carbonation': 'The beer could take a little more carbonation, which would lift the aroma.',
  'tune.body': 'The body could be a shade fuller; a little dextrin malt or flaked grain would round it out.',
  'tune.tolerated_fault':
    'The style tolerates this much {nouns}, but watch that the level does not rise in later batches.',
  'tune.comparison':
    'To refine it further, taste it beside a fresh commercial {style} and change one variable per batch.',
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
  'tune.packaging':
    'Keep oxygen out at packaging and store the beer cool and dark, so that it reaches the judges at its best.',
};
