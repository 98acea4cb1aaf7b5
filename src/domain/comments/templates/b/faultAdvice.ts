import type * as setA from '../a/faultAdvice';

export const FAULT_ADVICE: typeof setA.FAULT_ADVICE = {
  acetaldehyde:
    '{opener} give the yeast more time after final gravity, and start with a strong pitch, so that it can take up the acetaldehyde.',
  diacetyl:
    '{opener} hold the beer a few degrees warmer at the end of fermentation, until a heated sample no longer smells of butter, so the yeast can reabsorb the diacetyl.',
  dms: '{opener} make sure steam can escape freely from a rolling boil, and chill without delay, to keep the DMS down.',
  lightstruck:
    '{opener} shield the beer from light at every stage, since a few minutes of sun through clear or green glass can skunk it.',
  oxidized:
    '{opener} look at every transfer after fermentation for places where air gets in, and keep the packaged beer cold, to slow the oxidation.',
  solvent:
    '{opener} check how warm the beer itself gets at peak fermentation, since heat and stressed yeast produce solvent notes.',
  sulfur:
    '{opener} allow more conditioning time for the sulfur to fade, and try yeast nutrient or a cleaner strain if it persists.',
  vegetal:
    '{opener} aim for a faster start to fermentation and review sanitation, as wort that sits can pick up vegetal notes.',
  metallic:
    '{opener} try a batch with low-iron water and inspect equipment and caps for corrosion to trace the metallic note.',
  fusel:
    '{opener} start fermentation cooler and with more yeast, because fusel alcohols form early and are slow to mellow.',
  grassy:
    '{opener} cut back the amount or contact time of any late or dry hops, and check that ingredients are fresh, to lose the grassy edge.',
  musty:
    '{opener} smell the ingredients, water and closures before the next batch, since damp or mold in any of them can make a beer musty.',
  yeasty: '{opener} give the yeast more cold time to drop out, or use finings, so that less of it reaches the glass.',
  medicinal:
    '{opener} remove chlorine and chloramine from all the water and rinse off any bleach, since traces react to form chlorophenols.',
  plastic:
    '{opener} replace worn soft parts and treat the water, since wild yeast and chlorine are the usual sources of a plastic note.',
  autolysis:
    '{opener} shorten any time the finished beer spends warm on spent yeast, which breaks down and tastes meaty.',
  rotten_egg:
    '{opener} feed the yeast better and wait for the egg smell to clear before packaging; if it shows up later, look for bacteria.',
  cheesy: '{opener} replace any hops that are old or were stored open, as they are the usual source of a cheesy note.',
  butyric:
    '{opener} tighten sanitation before the yeast goes in, and use a pure culture for any souring, because butyric acid comes from bacteria.',
  onion: '{opener} try another hop variety or crop, or a smaller late addition, to get rid of the onion note.',
  catty: '{opener} blend in milder hops and guard against early staling, to tame the catty note.',
  soapy: '{opener} check for detergent residue and rack off the trub sooner, to trace the soapy note.',
  worty:
    '{opener} let fermentation run further, warming and rousing the yeast if it stalls, so that no raw wort flavor remains.',
  mousy:
    '{opener} limit air exposure, and either give an intended mixed culture more months to clear the THP or track down an unintended one.',
  cidery: '{opener} reduce any simple sugar and pitch more healthy yeast, since underfed yeast can make a beer cidery.',
  acrid:
    '{opener} check for scorching and swap part of any very dark grain for a gentler one, to remove the acrid edge.',
  enteric:
    '{opener} shorten the time between cooling the wort and active fermentation, when the bacteria behind indole can grow.',
  husky: '{opener} handle any grain more gently, with intact husks and less rinsing, to avoid the husky note.',
  cloying: '{opener} aim for a lower final gravity, or a little more bitterness, so that the sweetness does not cloy.',
  harsh_bitterness:
    '{opener} check the water for high alkalinity or sulfate, and bitter with a smaller amount of a clean high-alpha hop, to take the harshness out.',
  slick:
    '{opener} test a heated sample for diacetyl, and look at any oats or rye in the recipe, as either can feel slick.',
  alcohol_burn:
    '{opener} keep early fermentation cool and let the beer age longer, so that the alcohol warms without burning.',
  hop_burn:
    '{opener} cold-condition longer before packaging, since hop burn comes from hop matter still in suspension.',
  chalky: '{opener} try softer water, or blend in distilled water, to get rid of the chalky feel.',
  ropy: '{opener} treat the ropiness as a sanitation problem unless Pediococcus was intended, in which case more months with Brett should clear it.',
  gushing:
    '{opener} keep the rest of this batch cold, as gushing bottles can burst, then check for unfinished fermentation, excess priming or contamination.',
  sediment: '{opener} let the beer drop clear for longer and draw it off above the trub, to leave the floaters behind.',
  expected_fault:
    '{opener} move toward the traditional yeast and ingredients, since some {nouns} is part of this style.',
};
