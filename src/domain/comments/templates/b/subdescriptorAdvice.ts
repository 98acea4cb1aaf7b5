import type * as setA from '../a/subdescriptorAdvice';

export const SUBDESCRIPTOR_ADVICE: typeof setA.SUBDESCRIPTOR_ADVICE = {
  'base_malt.tooLow': 'I would let a high-quality base malt carry more of the recipe, to bring out the {nouns}.',
  'base_malt.tooHigh': 'I would switch to another base malt, or blend in a milder one, to tone down the {nouns}.',
  'toast.tooLow': 'I would raise the share of higher-kilned malt to bring out the {nouns}.',
  'toast.tooHigh': 'I would lower the share of higher-kilned malt to tone down the {nouns}.',
  'caramel.tooLow': 'I would work in more caramel malt, or a darker grade of it, to bring out the {nouns}.',
  'caramel.tooHigh':
    'I would use less of any caramel malt, and make sure the ingredients and the beer are fresh, to tone down the {nouns}.',
  'sweet_malt.tooLow': 'I would leave a slightly higher final gravity to bring out the {nouns}.',
  'sweet_malt.tooHigh': 'I would ferment the beer drier and serve it fresher, to tone down the {nouns}.',
  'roast.tooLow': 'I would raise the share of roasted grain a little at a time, to bring out the {nouns}.',
  'roast.tooHigh': 'I would use less roasted grain, or steep it cold, to tone down the {nouns}.',
  'roast.outOfPlace': 'I would drop any dark roasted grain, or enter the beer in a style that welcomes {nouns}.',
  'adjunct_grain.tooLow': 'I would use more of the grain that gives the {nouns}, and less of what covers it.',
  'adjunct_grain.tooHigh': 'I would shift the recipe toward plain barley malt to tone down the {nouns}.',
  'hop_variety.tooLow': 'I would pick fresh hops of a variety that gives {nouns}, and use more of them at the end.',
  'hop_variety.tooHigh': 'I would blend in milder hops, or shrink the late additions, to tone down the {nouns}.',
  'hop_variety.outOfPlace':
    'I would switch to the hops that classic examples use, since the {nouns} points to another style.',
  'banana.tooLow':
    'I would try a warmer, unpressurized fermentation with an expressive strain, to bring out the {nouns}.',
  'banana.tooHigh':
    'I would hold the first days of fermentation cooler, with well-aerated wort, to tone down the {nouns}.',
  'banana.outOfPlace':
    'I would check that the strain suits the style and is not running warm, as that is where {nouns} comes from.',
  'dark_fruit.tooLow':
    'I would pair an expressive yeast with darker sugars or caramel malts, to bring out the {nouns}.',
  'dark_fruit.tooHigh': 'I would look at dark caramel malts, yeast choice and age, any of which can add {nouns}.',
  'phenols.tooLow': 'I would choose a spicier yeast strain, and keep its esters in check, to bring out the {nouns}.',
  'phenols.tooHigh': 'I would try a milder strain, and skip any ferulic acid rest, to tone down the {nouns}.',
  'phenols.outOfPlace':
    'I would check the strain and then the sanitation, since {nouns} usually comes from Belgian, wheat beer or wild yeast.',
  'smoke.tooLow': 'I would increase the smoked ingredient, and make sure it is fresh, to bring out the {nouns}.',
  'smoke.tooHigh': 'I would dilute any smoked malt with plain base malt to tone down the {nouns}.',
  'smoke.outOfPlace': 'I would trace the {nouns} to the malt, a scorched kettle or wild yeast, and remove the source.',
  'sourness.tooLow': 'I would let the pH fall further, or blend in a sourer batch, for more acidity.',
  'sourness.tooHigh': 'I would aim for a higher finished pH, by blending if need be, to soften the acidity.',
  'sourness.outOfPlace':
    'I would review sanitation from the kettle to the package, and recheck any acid additions, to find where the acidity comes from.',
  'acetic.tooLow': 'I would blend in a little older, sharper beer to supply the acetic note.',
  'acetic.tooHigh':
    'I would seal the beer better while it ferments and ages, because the microbes that make acetic acid need oxygen.',
  'brett.tooLow': 'I would age the beer longer on Brettanomyces, to bring out the {nouns}.',
  'brett.tooHigh': 'I would blend with a cleaner beer, or shorten the aging, to tone down the {nouns}.',
  'brett.outOfPlace':
    'I would hunt for wild yeast in hoses, valves and any reused slurry or, if you meant to have {nouns}, enter the beer as a wild ale.',
  'fruit.tooLow': 'I would add the fruit later and in greater quantity, to bring out the {nouns}.',
  'fruit.tooHigh': 'I would use less fruit, or blend with unfruited beer, to tone down the {nouns}.',
  'fruit.outOfPlace':
    'I would enter this as a fruit beer if the {nouns} is intended, and otherwise try a cleaner yeast and less fruity hops.',
  'ingredients.tooLow': 'I would dose a measured sample to taste and scale that up, to bring out the {nouns}.',
  'ingredients.tooHigh': 'I would start from a smaller dose and add to taste at packaging, to tone down the {nouns}.',
  'ingredients.outOfPlace':
    'I would enter this in a category where you can declare the {nouns}, or else trace and remove the source.',
  'sugar.tooLow':
    'I would choose a more flavorful grade of sugar or syrup, since most of it ferments away, to bring out the {nouns}.',
  'sugar.tooHigh': 'I would cut back any sugar or syrup, or use a more neutral one, to tone down the {nouns}.',
  'lactose.tooLow': 'I would add more lactose, testing the dose in a sample first.',
  'lactose.tooHigh': 'I would cut back any lactose, since all of its sweetness stays in the beer.',
  'salt.tooLow': 'I would dose a sample with salt until it is just noticeable, then scale that up.',
  'salt.tooHigh': 'I would work out the total sodium from the water and any additions, and bring it down.',
  'wood.tooLow': 'I would leave the beer on wood for longer, or use more of it, to bring out the {nouns}.',
  'wood.tooHigh':
    'I would taste more often during any aging on wood, and blend back if needed, to tone down the {nouns}.',
  'wood.outOfPlace': 'I would enter this in a category that allows {nouns}, or brew it without any wood or flavoring.',
  'spirit.tooLow': 'I would give the beer longer on spirit-soaked wood, so that the spirit shows.',
  'spirit.tooHigh': 'I would blend down or leave out any spirit, so that the beer itself leads.',
  'age.tooLow': 'I would give the beer more months of cool aging, to bring out the {nouns}.',
  'age.tooHigh': 'I would limit air, warmth and time in storage, which is how {nouns} usually develops.',
  'mineral.tooLow': 'I would add a little gypsum to give the beer its mineral edge.',
  'mineral.tooHigh': 'I would start from softer water, so that the minerals do not show.',
  'smooth.tooLow': 'I would allow more cold conditioning, so that the beer feels smoother.',
  'smooth.tooHigh': 'I would give the beer more bite, through carbonation or a drier finish.',
  'crisp.tooLow': 'I would aim for higher attenuation and a little more sulfate, so that the beer feels crisper.',
  'crisp.tooHigh': 'I would soften the crispness with more chloride in the water or a less attenuative yeast.',
  'tannin.tooLow': 'I would leave the beer longer on any wood or fruit, for more tannin.',
  'tannin.tooHigh': 'I would let the beer age, or fine it, to soften the tannin, and extract less of it next time.',
  'chili.tooLow': 'I would dose a pepper tincture to taste, to bring out the {nouns}.',
  'chili.tooHigh': 'I would shorten or skip any contact with peppers, to tone down the {nouns}.',
  'lacing.tooLow': 'I would build more foam-positive protein into the recipe, so that the head clings to the glass.',
  'lacing.tooHigh': 'I would use less foam-building grain, so that less clings to the glass.',
  'legs.tooLow': 'I would brew it bigger, since legs come with alcohol and residual sugar.',
  'legs.tooHigh': 'I would check the strength against the style, since legs come with alcohol and residual sugar.',
  custom:
    'I would sample the next batch at each step to learn where the impression of {nouns} first appears, and correct it there.',
};
