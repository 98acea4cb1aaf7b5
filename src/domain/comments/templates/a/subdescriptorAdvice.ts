/** By the topics of adviceIds.ts. `{nouns}` can be a list, so no verb agrees with it. */
export const SUBDESCRIPTOR_ADVICE = {
  'base_malt.tooLow':
    'For more {nouns}, use a fresh, flavorful base malt or extract and fewer ingredients that mask it.',
  'base_malt.tooHigh': 'For less {nouns}, try a more neutral base malt or extract.',
  'toast.tooLow': 'For more {nouns}, add some Munich, Vienna or biscuit malt.',
  'toast.tooHigh': 'For less {nouns}, replace some of any Munich, biscuit or other toasted malt with a paler one.',
  'caramel.tooLow': 'For more {nouns}, add some crystal malt or a darker brewing sugar.',
  'caramel.tooHigh': 'For less {nouns}, cut back any crystal malt or dark sugar, and avoid a long, concentrated boil.',
  'sweet_malt.tooLow':
    'For more {nouns}, add a little light crystal or honey malt, or choose a less attenuative yeast.',
  'sweet_malt.tooHigh':
    'For less {nouns}, reduce any crystal or honey malt, ferment fully and keep oxygen out, as staling can also taste of honey.',
  'roast.tooLow': 'For more {nouns}, increase the roasted barley or dark malts.',
  'roast.tooHigh': 'For less {nouns}, reduce the darkest grains or swap some for a dehusked kind.',
  'roast.outOfPlace':
    'To lose the {nouns}, leave out any roasted grain or, where color is needed, use a little dehusked malt.',
  'adjunct_grain.tooLow': 'For more {nouns}, give that grain a larger share of the recipe.',
  'adjunct_grain.tooHigh': 'For less {nouns}, replace some of the grain that gives it with barley malt.',
  'hop_variety.tooLow': 'For more {nouns}, choose varieties known for it and add them late.',
  'hop_variety.tooHigh': 'For less {nouns}, use less of the variety that gives it, or add it earlier.',
  'hop_variety.outOfPlace': 'To lose the {nouns}, choose hop varieties that are traditional for the style.',
  'banana.tooLow':
    'For more {nouns}, use a strain known for it, pitch a little less yeast and ferment a few degrees warmer.',
  'banana.tooHigh': 'For less {nouns}, pitch more yeast and ferment a few degrees cooler.',
  'banana.outOfPlace':
    'To lose the {nouns}, choose a cleaner yeast strain, pitch plenty of it and keep fermentation cool.',
  'dark_fruit.tooLow': 'For more {nouns}, add some dark crystal malt or dark sugar and use a fruity yeast.',
  'dark_fruit.tooHigh':
    'For less {nouns}, reduce any dark crystal malt or dark sugar, ferment cooler and keep oxygen out.',
  'phenols.tooLow':
    'For more {nouns}, use a phenolic yeast strain suited to the style; if you mash, a rest near 111 °F (44 °C) helps.',
  'phenols.tooHigh': 'For less {nouns}, choose a less phenolic yeast strain and reduce any added spice.',
  'phenols.outOfPlace':
    'To lose the {nouns}, use a non-phenolic yeast; if you already do, sanitize against wild yeast.',
  'smoke.tooLow': 'For more {nouns}, use a larger share of fresh smoked malt, as it fades in storage.',
  'smoke.tooHigh': 'For less {nouns}, replace part of any smoked malt with unsmoked malt.',
  'smoke.outOfPlace':
    'To lose the smoke, leave out any smoked malt; if there is none, check for scorching and wild yeast.',
  'peat.tooLow': 'For more peat smoke, raise the peated malt in very small steps, as it is potent.',
  'peat.tooHigh':
    'To lose the peat smoke, leave out any peated malt; if there is none, check for chlorine in the water and for wild yeast.',
  'sourness.tooLow':
    'For more acidity, give a healthy lactic culture more time and keep hopping low, since hops inhibit it.',
  'sourness.tooHigh':
    'For softer acidity, end any souring sooner, reduce acidic ingredients or blend with a milder batch.',
  'sourness.outOfPlace':
    'Unintended acidity usually means bacteria, so deep-clean everything that touches cooled wort, replace worn hoses and use fresh yeast.',
  'acetic.tooLow':
    'For a touch more acetic character, age the beer longer with slight oxygen exposure, or blend in an older batch.',
  'acetic.tooHigh':
    'To limit the vinegar note, keep air away from the beer: minimize headspace, keep airlocks filled and sanitize well.',
  'brett.tooLow': 'For more {nouns}, use an expressive Brett strain and give it several more months.',
  'brett.tooHigh':
    'For less {nouns}, choose a milder Brett strain, serve the beer younger or blend it with a cleaner batch.',
  'brett.outOfPlace':
    'Wild yeast is the usual source of unintended {nouns}, so deep-clean, replace soft plastic parts and start from a fresh culture.',
  'fruit.tooLow': 'To bring the {nouns} forward, use more or riper fruit and add it after the main fermentation.',
  'fruit.tooHigh': 'To rein in the {nouns}, reduce any addition until the base beer shows through.',
  'fruit.outOfPlace':
    'If fruit went into the beer, leave it out or declare it in a fruit category; if not, look to the yeast and hops for the impression of {nouns}.',
  'ingredients.tooLow':
    'To bring the {nouns} forward, use a fresher or larger addition and make it later in the process.',
  'ingredients.tooHigh':
    'To rein in the {nouns}, reduce any addition or its contact time so that the base beer shows through.',
  'ingredients.outOfPlace':
    'To lose the {nouns}, leave out any addition responsible and check for carry-over from other batches; a deliberate addition should be declared, in a category that allows it.',
  'sugar.tooLow': 'For more {nouns}, use a darker or less refined sugar and add it late in fermentation.',
  'sugar.tooHigh': 'For less {nouns}, replace some of any sugar or syrup with malt, and let fermentation finish fully.',
  'lactose.tooLow': 'For more milk-sugar sweetness, increase the lactose a little at a time.',
  'lactose.tooHigh': 'For less milky sweetness, reduce or omit any lactose, which yeast cannot ferment.',
  'salt.tooLow': 'For more salinity, add salt in small measured steps, tasting as you go.',
  'salt.tooHigh':
    "For less salinity, reduce any salt addition and check the water's sodium, especially if it is softened.",
  'wood.tooLow': 'For more {nouns}, use fresher wood or extend the contact time, tasting regularly.',
  'wood.tooHigh': 'For less {nouns}, shorten any wood contact, reduce any flavoring or blend with untreated beer.',
  'wood.outOfPlace':
    'To lose the {nouns}, leave out any wood or flavoring; a deliberate addition should be declared in a specialty category.',
  'spirit.tooLow': 'For more spirit character, use a freshly emptied barrel or wood soaked in the spirit.',
  'spirit.tooHigh': 'For less spirit character, reduce any spirit or barrel contact, or blend with untreated beer.',
  'age.tooLow': 'For more {nouns}, cellar the beer longer before entering it.',
  'age.tooHigh': 'For less {nouns}, enter the beer younger, keep oxygen out and store it cold.',
  'mineral.tooLow': 'For more minerality, raise the sulfate in the water in small steps.',
  'mineral.tooHigh': 'For less minerality, reduce any brewing salts or blend in distilled water.',
  'smooth.tooLow': 'For a smoother palate, condition the beer longer and favor chloride over sulfate in the water.',
  'smooth.tooHigh': 'For a palate with more edge, raise the carbonation or the sulfate a little.',
  'crisp.tooLow': 'For more crispness, ferment the beer drier, condition it cold and carbonate it fully.',
  'crisp.tooHigh': 'For a rounder palate, leave a slightly higher final gravity and carbonate a little less.',
  'tannin.tooLow': 'For more tannic structure, extend the contact with wood or fruit skins.',
  'tannin.tooHigh':
    'For less tannin, shorten any contact with wood, fruit skins or spices, and avoid over-extracting grain.',
  'chili.tooLow': 'For more {nouns}, add more peppers after fermentation, tasting daily.',
  'chili.tooHigh': 'For less {nouns}, use fewer or milder peppers, if any, and remove their seeds and ribs.',
  'lacing.tooLow': 'For more lacing, add some wheat or flaked barley and keep oils away from the beer.',
  'lacing.tooHigh': 'For less lacing, reduce any wheat, flaked grain or dextrin malt.',
  'legs.tooLow': 'For the legs of a stronger beer, raise the starting gravity.',
  'legs.tooHigh': 'Legs suggest a stronger beer than the style intends, so check the starting and final gravity.',
  custom: 'To trace the {nouns}, taste the ingredients and the beer at each stage, then change one thing at a time.',
};
