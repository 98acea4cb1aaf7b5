/** By descriptor key. `expected_fault` is for a fault of which the style requires more. */
export const FAULT_ADVICE = {
  acetaldehyde:
    'To clear the green apple, pitch plenty of healthy yeast and let the beer finish and condition on it before packaging.',
  diacetyl:
    'To clear the butter, give the beer a few warm days on the yeast before you chill it; if it appears only after packaging, check sanitation.',
  dms: 'To drive off DMS, keep any boil vigorous and uncovered, longer with Pilsner malt, and cool the wort quickly.',
  lightstruck:
    'To prevent skunking, keep the beer out of sunlight and fluorescent light from the fermenter onward, and package it in brown glass or cans.',
  oxidized:
    'To keep stale notes away, avoid splashing once fermentation ends, purge packages with CO2 or cap on foam, and store the beer cold.',
  solvent:
    "To avoid solvent notes, keep the first days of fermentation at the cool end of the yeast's range and pitch enough healthy yeast.",
  sulfur:
    'To shed the sulfur, give the yeast enough nutrient, let fermentation finish vigorously and condition longer before packaging.',
  vegetal:
    'To avoid vegetal notes, use fresh ingredients, cool the wort quickly and pitch enough yeast for a prompt start.',
  metallic:
    'To remove the metallic note, test the water for iron and check for rust or worn plating on anything that touches the beer.',
  fusel:
    'To limit fusel alcohols, pitch ample yeast into cool, well-aerated wort and keep the temperature from climbing in the first days.',
  grassy: 'To reduce the grassiness, use fresh, well-stored hops and malt, and limit any dry hopping to a few days.',
  musty: 'To remove the mustiness, store ingredients dry, and check equipment, hoses and closures for mold.',
  yeasty:
    'To reduce the yeastiness, chill the beer and let it settle longer, then leave the sediment behind when you package.',
  medicinal:
    'To prevent the medicinal note, treat the water with a carbon filter or a Campden tablet, and keep chlorine cleaners away from the beer.',
  plastic:
    'To remove the plastic note, sanitize thoroughly against wild yeast, dechlorinate the water and use only food-grade, heat-rated tubing.',
  autolysis:
    'To avoid the brothy note, pitch fresh yeast and move the beer off the sediment once it has finished, especially if it is kept warm.',
  rotten_egg:
    'To prevent hydrogen sulfide, give the yeast enough oxygen and nutrient, and let the gas vent fully before you package.',
  cheesy:
    'To avoid the cheesy note, smell hops before use and keep them sealed and frozen; if they are fresh, review sanitation.',
  butyric:
    'To prevent butyric acid, never leave warm wort or grain standing, and acidify wort to about pH 4.5 before any souring step.',
  onion: 'To avoid onion and garlic, smell each lot of hops before use, and reduce or replace any that shows them.',
  catty: 'To reduce the catty note, use less of the most pungent hop varieties and keep oxygen out at packaging.',
  soapy: 'To avoid soapiness, rinse cleaners away completely and do not leave the finished beer on the trub for long.',
  worty: 'To lose the taste of wort, pitch enough healthy yeast and confirm a stable final gravity before you package.',
  mousy:
    'To reduce the THP, keep oxygen out at packaging; with live Brett it often fades over a few months, and in a clean beer it points to sanitation.',
  cidery:
    'To avoid the cidery note, take more of the gravity from fresh malt than from sugar, and give the yeast enough nutrient.',
  acrid:
    'To soften the acrid edge, use less of any black malt or a dehusked kind, and make sure nothing scorches in the kettle.',
  enteric: 'To prevent indole, sanitize everything that touches cooled wort and pitch an active culture promptly.',
  husky:
    'To reduce the huskiness, crush any grain more coarsely, and keep steeping or sparge water below 170 °F (77 °C) and pH 6.',
  cloying:
    'To cut the cloying sweetness, make a more fermentable wort, use less of any crystal malt and make sure fermentation finishes.',
  harsh_bitterness:
    'To smooth the bitterness, keep the boil pH near 5.2, moderate the sulfate in the water and leave hop debris behind.',
  slick:
    'To reduce the slickness, let the yeast finish warm so that it clears any diacetyl, and cut back any oats or rye.',
  alcohol_burn:
    'To soften the alcohol burn, ferment cooler with ample yeast, and give a strong beer more time to mature.',
  hop_burn:
    'To calm the hop burn, reduce any dry hopping and give the beer more cold time for hop particles to settle.',
  chalky:
    'To remove the chalkiness, cut back any mineral additions, carbonate above all, and let the yeast settle fully.',
  ropy: 'Ropiness comes from bacteria: in a mixed fermentation, give Brett time to break it down; otherwise deep-clean and replace soft parts.',
  gushing:
    'To prevent gushing, confirm final gravity before packaging, weigh any priming sugar and review sanitation; chill the remaining bottles and open them with care.',
  sediment:
    'To keep particles out of the glass, chill and settle or fine the beer, then transfer it without disturbing the sediment.',
  expected_fault: 'This style expects some {nouns}, so choose a yeast and ingredients that are traditional for it.',
};
