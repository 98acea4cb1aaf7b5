import type * as setA from '../a/subdescriptorAdvice';

export const SUBDESCRIPTOR_ADVICE: typeof setA.SUBDESCRIPTOR_ADVICE = {
  'base_malt.tooLow': '{opener} let a high-quality base malt carry more of the recipe, to bring out the {nouns}.',
  'base_malt.tooHigh': '{opener} switch to another base malt, or blend in a milder one, to tone down the {nouns}.',
  'toast.tooLow': '{opener} raise the share of higher-kilned malt to bring out the {nouns}.',
  'toast.tooHigh': '{opener} lower the share of higher-kilned malt to tone down the {nouns}.',
  'caramel.tooLow': '{opener} work in more caramel malt, or a darker grade of it, to bring out the {nouns}.',
  'caramel.tooHigh':
    '{opener} use less of any caramel malt, and make sure the ingredients and the beer are fresh, to tone down the {nouns}.',
  'sweet_malt.tooLow': '{opener} leave a slightly higher final gravity to bring out the {nouns}.',
  'sweet_malt.tooHigh': '{opener} ferment the beer drier and serve it fresher, to tone down the {nouns}.',
  'roast.tooLow': '{opener} raise the share of roasted grain a little at a time, to bring out the {nouns}.',
  'roast.tooHigh': '{opener} use less roasted grain, or steep it cold, to tone down the {nouns}.',
  'roast.outOfPlace': '{opener} drop any dark roasted grain, or enter the beer in a style that welcomes {nouns}.',
  'adjunct_grain.tooLow': '{opener} use more of the grain that gives the {nouns}, and less of what covers it.',
  'adjunct_grain.tooHigh': '{opener} shift the recipe toward plain barley malt to tone down the {nouns}.',
  'hop_variety.tooLow': '{opener} pick fresh hops of a variety that gives {nouns}, and use more of them at the end.',
  'hop_variety.tooHigh': '{opener} blend in milder hops, or shrink the late additions, to tone down the {nouns}.',
  'hop_variety.outOfPlace':
    '{opener} switch to the hops that classic examples use, since the {nouns} points to another style.',
  'banana.tooLow':
    '{opener} try a warmer, unpressurized fermentation with an expressive strain, to bring out the {nouns}.',
  'banana.tooHigh':
    '{opener} hold the first days of fermentation cooler, with well-aerated wort, to tone down the {nouns}.',
  'banana.outOfPlace':
    '{opener} check that the strain suits the style and is not running warm, as that is where {nouns} comes from.',
  'dark_fruit.tooLow':
    '{opener} pair an expressive yeast with darker sugars or caramel malts, to bring out the {nouns}.',
  'dark_fruit.tooHigh': '{opener} look at dark caramel malts, yeast choice and age, any of which can add {nouns}.',
  'phenols.tooLow': '{opener} choose a spicier yeast strain, and keep its esters in check, to bring out the {nouns}.',
  'phenols.tooHigh': '{opener} try a milder strain, and skip any ferulic acid rest, to tone down the {nouns}.',
  'phenols.outOfPlace':
    '{opener} check the strain and then the sanitation, since Belgian, wheat beer and wild yeasts are the usual sources of {nouns}.',
  'smoke.tooLow': '{opener} increase the smoked ingredient, and make sure it is fresh, to bring out the {nouns}.',
  'smoke.tooHigh': '{opener} dilute any smoked malt with plain base malt to tone down the {nouns}.',
  'smoke.outOfPlace': '{opener} trace the {nouns} to the malt, a scorched kettle or wild yeast, and remove the source.',
  'peat.tooLow': '{opener} add a little more peated malt, with care, to bring out the peat smoke.',
  'peat.tooHigh':
    '{opener} drop any peated malt, which dominates even in small amounts, or else look to the water and the yeast for the peat smoke.',
  'sourness.tooLow': '{opener} let the pH fall further, or blend in a sourer batch, for more acidity.',
  'sourness.tooHigh': '{opener} aim for a higher finished pH, by blending if need be, to soften the acidity.',
  'sourness.outOfPlace':
    '{opener} review sanitation from the kettle to the package, and recheck any acid additions, to find where the acidity comes from.',
  'acetic.tooLow': '{opener} blend in a little older, sharper beer to supply the acetic note.',
  'acetic.tooHigh':
    '{opener} seal the beer better while it ferments and ages, because the microbes that make acetic acid need oxygen.',
  'brett.tooLow': '{opener} age the beer longer on Brettanomyces, to bring out the {nouns}.',
  'brett.tooHigh': '{opener} blend with a cleaner beer, or shorten the aging, to tone down the {nouns}.',
  'brett.outOfPlace':
    '{opener} hunt for wild yeast in hoses, valves and any reused slurry or, if you meant to have {nouns}, enter the beer as a wild ale.',
  'fruit.tooLow': '{opener} make the addition larger and later, to bring out the {nouns}.',
  'fruit.tooHigh': '{opener} scale back any fruit, or blend with unfruited beer, to tone down the {nouns}.',
  'fruit.outOfPlace':
    '{opener} enter this as a fruit beer if you meant to have {nouns}, and otherwise try a cleaner yeast and less fruity hops.',
  'ingredients.tooLow': '{opener} dose a measured sample to taste and scale that up, to bring out the {nouns}.',
  'ingredients.tooHigh': '{opener} start from a smaller dose and add to taste at packaging, to tone down the {nouns}.',
  'ingredients.outOfPlace':
    '{opener} trace and remove the source of the {nouns} or, if that was deliberate, declare it in a category that allows it.',
  'sugar.tooLow':
    '{opener} choose a more flavorful grade of sugar or syrup, since most of it ferments away, to bring out the {nouns}.',
  'sugar.tooHigh': '{opener} cut back any sugar or syrup, or use a more neutral one, to tone down the {nouns}.',
  'lactose.tooLow': '{opener} add more lactose, testing the dose in a sample first.',
  'lactose.tooHigh': '{opener} cut back any lactose, since all of its sweetness stays in the beer.',
  'salt.tooLow': '{opener} dose a sample with salt until it is just noticeable, then scale that up.',
  'salt.tooHigh': '{opener} work out the total sodium from the water and any additions, and bring it down.',
  'wood.tooLow': '{opener} leave the beer on wood for longer, or use more of it, to bring out the {nouns}.',
  'wood.tooHigh':
    '{opener} taste more often during any aging on wood, and blend back if needed, to tone down the {nouns}.',
  'wood.outOfPlace': '{opener} enter this in a category that allows {nouns}, or brew it without any wood or flavoring.',
  'spirit.tooLow': '{opener} give the beer longer on spirit-soaked wood, so that the spirit shows.',
  'spirit.tooHigh': '{opener} blend down or leave out any spirit, so that the beer itself leads.',
  'age.tooLow': '{opener} give the beer more months of cool aging, to bring out the {nouns}.',
  'age.tooHigh': '{opener} limit air, warmth and time in storage, the usual sources of {nouns}.',
  'mineral.tooLow': '{opener} add a little gypsum to give the beer its mineral edge.',
  'mineral.tooHigh': '{opener} start from softer water, so that the minerals do not show.',
  'smooth.tooLow': '{opener} allow more cold conditioning, so that the beer feels smoother.',
  'smooth.tooHigh': '{opener} give the beer more bite, through carbonation or a drier finish.',
  'crisp.tooLow': '{opener} aim for higher attenuation and a little more sulfate, so that the beer feels crisper.',
  'crisp.tooHigh': '{opener} soften the crispness with more chloride in the water or a less attenuative yeast.',
  'tannin.tooLow': '{opener} leave the beer longer on any wood or fruit, for more tannin.',
  'tannin.tooHigh': '{opener} let the beer age, or fine it, to soften the tannin, and extract less of it next time.',
  'chili.tooLow': '{opener} dose a pepper tincture to taste, to bring out the {nouns}.',
  'chili.tooHigh': '{opener} shorten or skip any contact with peppers, to tone down the {nouns}.',
  'lacing.tooLow': '{opener} build more foam-positive protein into the recipe, so that the head clings to the glass.',
  'lacing.tooHigh': '{opener} use less foam-building grain, so that less clings to the glass.',
  'legs.tooLow': '{opener} brew it bigger, since legs come with alcohol and residual sugar.',
  'legs.tooHigh': '{opener} check the strength against the style, since legs come with alcohol and residual sugar.',
  custom:
    '{opener} sample the next batch at each step to learn where the impression of {nouns} first appears, and correct it there.',
};
