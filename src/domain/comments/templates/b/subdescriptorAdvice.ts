import type * as setA from '../a/subdescriptorAdvice';

export const SUBDESCRIPTOR_ADVICE: typeof setA.SUBDESCRIPTOR_ADVICE = {
  'base_malt.tooLow': 'You will get more {nouns} if a high-quality base malt carries more of the recipe.',
  'base_malt.tooHigh': 'Another base malt, or a blend with a milder one, should give you less {nouns}.',
  'toast.tooLow': 'A larger share of higher-kilned malt will give you more {nouns}.',
  'toast.tooHigh': 'You can ease the {nouns} with a smaller share of higher-kilned malt.',
  'caramel.tooLow': 'More caramel malt, or a darker grade of it, would deepen your {nouns}.',
  'caramel.tooHigh':
    'Both crystal malt and staling can add {nouns}, so use less of any such malt and keep everything fresh.',
  'sweet_malt.tooLow': 'You would keep more {nouns} with a slightly higher final gravity.',
  'sweet_malt.tooHigh': 'The {nouns} should recede if you ferment the beer drier and serve it fresher.',
  'roast.tooLow': 'Raise the share of roasted grain a little at a time, until you have enough {nouns}.',
  'roast.tooHigh': 'You can soften the {nouns} by using less roasted grain or steeping it cold.',
  'roast.outOfPlace': 'Either drop any dark roasted grain, or enter the beer in a style that welcomes {nouns}.',
  'adjunct_grain.tooLow': 'I would use more of the grain that gives the {nouns}, and less of what covers it.',
  'adjunct_grain.tooHigh': 'Shifting your recipe toward plain barley malt will tone down the {nouns}.',
  'hop_variety.tooLow': 'Look for fresh hops of a variety that gives {nouns}, and use more of them at the end.',
  'hop_variety.tooHigh': 'Milder hops in the blend, or smaller late additions, would restrain the {nouns}.',
  'hop_variety.outOfPlace':
    'The {nouns} points to another style, so I would switch to the hops that classic examples use.',
  'banana.tooLow': 'A warmer, unpressurized fermentation with an expressive strain should give you more {nouns}.',
  'banana.tooHigh': 'You will get less {nouns} from well-aerated wort and a cooler first few days.',
  'banana.outOfPlace':
    'The {nouns} comes from the yeast, so check that your strain suits the style and is not running warm.',
  'dark_fruit.tooLow': 'Pairing an expressive yeast with darker sugars or caramel malts will build the {nouns}.',
  'dark_fruit.tooHigh': 'Dark caramel malts, yeast choice and age can all add {nouns}, so see which applies to you.',
  'phenols.tooLow': 'A spicier yeast strain will give you the {nouns} you need.',
  'phenols.tooHigh': 'The {nouns} should ease if you try a milder strain and skip any ferulic acid rest.',
  'phenols.outOfPlace':
    'Belgian, wheat beer and wild yeasts are the usual sources of {nouns}, so check your strain and then your sanitation.',
  'smoke.tooLow': 'You need more of the smoked ingredient, as fresh as you can get it, for the {nouns} to carry.',
  'smoke.tooHigh': 'Diluting any smoked malt with plain base malt will bring the {nouns} down.',
  'smoke.outOfPlace': 'Trace the {nouns} to the malt, a scorched kettle or wild yeast, and remove the source.',
  'peat.tooLow': 'I would add a little more peated malt, with care, to bring out the peat smoke.',
  'peat.tooHigh':
    'Drop any peated malt, which dominates even in small amounts, or else look to the water and the yeast for the peat smoke.',
  'sourness.tooLow': 'You can gain acidity by letting the pH fall further or by blending in a sourer batch.',
  'sourness.tooHigh': 'A higher finished pH, by blending if need be, would soften the acidity.',
  'sourness.outOfPlace':
    'The acidity may mean contamination, so review your sanitation from the kettle to the package, and recheck any acid additions.',
  'acetic.tooLow': 'I would blend in a little older, sharper beer to supply the acetic note.',
  'acetic.tooHigh':
    'The microbes that make acetic acid need oxygen, so seal the beer better while it ferments and ages.',
  'brett.tooLow': 'The {nouns} should grow if you age the beer longer on Brettanomyces.',
  'brett.tooHigh': 'Shorter aging, or a blend with a cleaner beer, would keep your {nouns} in check.',
  'brett.outOfPlace':
    'If you meant to have {nouns}, enter this as a wild ale; if not, hunt for wild yeast in hoses, valves and any reused slurry.',
  'fruit.tooLow': 'A larger, later addition would let your {nouns} shine.',
  'fruit.tooHigh': 'You could scale back any fruit, or blend with unfruited beer, for less {nouns}.',
  'fruit.outOfPlace':
    'Enter this as a fruit beer if you meant to have {nouns}, and otherwise try a cleaner yeast and less fruity hops.',
  'ingredients.tooLow':
    'You can find the right amount of {nouns} by dosing a measured sample to taste and scaling that up.',
  'ingredients.tooHigh':
    'It is easier to control the {nouns} if you start from a smaller dose and add to taste at packaging.',
  'ingredients.outOfPlace':
    'If you intended the {nouns}, declare that in a category that allows it; otherwise trace the source and remove it.',
  'sugar.tooLow':
    'I would choose a more flavorful grade of sugar or syrup, since most of it ferments away, to bring out the {nouns}.',
  'sugar.tooHigh': 'Cut back any sugar or syrup, or use a more neutral one, to tone down the {nouns}.',
  'lactose.tooLow': 'I would add more lactose, testing the dose in a sample first.',
  'lactose.tooHigh': 'Cut back any lactose, since all of its sweetness stays in the beer.',
  'salt.tooLow': 'I would dose a sample with salt until it is just noticeable, then scale that up.',
  'salt.tooHigh': 'Work out the total sodium from the water and any additions, and bring it down.',
  'wood.tooLow': 'More wood, or more time on it, will give you more {nouns}.',
  'wood.tooHigh':
    'Tasting more often during any aging on wood, and blending back if needed, will keep the {nouns} in proportion.',
  'wood.outOfPlace': 'Enter this in a category that allows {nouns}, or brew it without any wood or flavoring.',
  'spirit.tooLow': 'I would give the beer longer on spirit-soaked wood, so that the spirit shows.',
  'spirit.tooHigh': 'Blend down or leave out any spirit, so that the beer itself leads.',
  'age.tooLow': 'The {nouns} should develop if you give the beer more months of cool aging.',
  'age.tooHigh': 'Air, warmth and time are the usual sources of {nouns}, so limit all three in storage.',
  'mineral.tooLow': 'I would add a little gypsum to give the beer its mineral edge.',
  'mineral.tooHigh': 'Start from softer water, so that the minerals do not show.',
  'smooth.tooLow': 'More cold conditioning should make your beer feel smoother.',
  'smooth.tooHigh': 'Give the beer more bite, through carbonation or a drier finish.',
  'crisp.tooLow': 'The beer will feel crisper with higher attenuation and a little more sulfate.',
  'crisp.tooHigh': 'Soften the crispness with more chloride in the water or a less attenuative yeast.',
  'tannin.tooLow': 'I would leave the beer longer on any wood or fruit, for more tannin.',
  'tannin.tooHigh': 'Let the beer age, or fine it, to soften the tannin, and extract less of it next time.',
  'chili.tooLow': 'I would dose a pepper tincture to taste, to bring out the {nouns}.',
  'chili.tooHigh': 'Shorten or skip any contact with peppers, to tone down the {nouns}.',
  'lacing.tooLow': 'I would build more foam-positive protein into the recipe, so that the head clings to the glass.',
  'lacing.tooHigh': 'Use less foam-building grain, so that less clings to the glass.',
  'legs.tooLow': 'I would brew it bigger, since legs come with alcohol and residual sugar.',
  'legs.tooHigh': 'Check the strength against the style, since legs come with alcohol and residual sugar.',
  custom: 'Sample the next batch at each step to learn where the {nouns} first appears, and correct it there.',
};
