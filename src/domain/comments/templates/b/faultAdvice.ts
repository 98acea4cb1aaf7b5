import type * as setA from '../a/faultAdvice';

export const FAULT_ADVICE: typeof setA.FAULT_ADVICE = {
  acetaldehyde:
    'I would give the yeast more time after final gravity, and start with a strong pitch, so that it can take up the acetaldehyde.',
  diacetyl:
    'I would hold the beer a few degrees warmer at the end of fermentation, until a heated sample no longer smells of butter, so the yeast can reabsorb the diacetyl.',
  dms: 'I would make sure steam can escape freely from a rolling boil, and chill without delay, to keep the DMS down.',
  lightstruck:
    'I would shield the beer from light at every stage, since a few minutes of sun through clear or green glass can skunk it.',
  oxidized:
    'I would look at every transfer after fermentation for places where air gets in, and keep the packaged beer cold, to slow the oxidation.',
  solvent:
    'I would check how warm the beer itself gets at peak fermentation, since heat and stressed yeast produce solvent notes.',
  sulfur:
    'I would allow more conditioning time for the sulfur to fade, and try yeast nutrient or a cleaner strain if it persists.',
  vegetal:
    'I would aim for a faster start to fermentation and review sanitation, as wort that sits can pick up vegetal notes.',
  metallic:
    'I would try a batch with low-iron water and inspect equipment and caps for corrosion to trace the metallic note.',
  fusel: 'I would start fermentation cooler and with more yeast, because fusel alcohols form early and barely age out.',
  grassy:
    'I would cut back the amount or contact time of any late or dry hops, and check that ingredients are fresh, to lose the grassy edge.',
  musty:
    'I would smell the ingredients, water and closures before the next batch, since damp or mold in any of them can make a beer musty.',
  yeasty: 'I would give the yeast more cold time to drop out, or use finings, so that less of it reaches the glass.',
  medicinal:
    'I would remove chlorine and chloramine from all the water and rinse off any bleach, since traces react to form chlorophenols.',
  plastic:
    'I would suspect wild yeast or chlorinated water for the plastic note, so replace worn soft parts and treat the water.',
  autolysis:
    'I would shorten the time the finished beer spends warm on spent yeast, which breaks down and tastes meaty.',
  rotten_egg:
    'I would feed the yeast better and wait for the egg smell to clear before packaging; if it shows up later, look for bacteria.',
  cheesy: 'I would replace any hops that are old or were stored open, as they are the usual source of isovaleric acid.',
  butyric:
    'I would tighten sanitation before the yeast goes in, and use a pure culture for any souring, because butyric acid comes from bacteria.',
  onion: 'I would try another hop variety or crop, or a smaller late addition, to get rid of the onion note.',
  catty: 'I would blend in milder hops and guard against early staling, either of which can tame a catty note.',
  soapy: 'I would check for detergent residue and rack off the trub sooner, to trace the soapy note.',
  worty:
    'I would let fermentation run further, warming and rousing the yeast if it stalls, so that no raw wort flavor remains.',
  mousy:
    'I would limit air exposure, and either give an intended mixed culture more months to clear the THP or track down an unintended one.',
  cidery: 'I would reduce any simple sugar and pitch more healthy yeast, since underfed yeast can make a beer cidery.',
  acrid: 'I would check for scorching and swap part of any very dark grain for a gentler one, to remove the acridness.',
  enteric:
    'I would shorten the time between cooling the wort and active fermentation, when the bacteria behind indole can grow.',
  husky: 'I would handle any grain more gently, with intact husks and less rinsing, to avoid the husky note.',
  cloying: 'I would aim for a lower final gravity, or a little more bitterness, so that the sweetness does not cloy.',
  harsh_bitterness:
    'I would check the water for high alkalinity or sulfate, and bitter with a smaller amount of a clean high-alpha hop, to take the harshness out.',
  slick:
    'I would test a heated sample for diacetyl, and look at any oats or rye in the recipe, as either can feel slick.',
  alcohol_burn:
    'I would keep early fermentation cool and let the beer age longer, so that the alcohol warms without burning.',
  hop_burn: 'I would cold-condition longer before packaging, since hop burn comes from hop matter still in suspension.',
  chalky: 'I would try softer water, or dilute it with distilled, to get rid of the chalky feel.',
  ropy: 'I would treat the ropiness as a sanitation problem unless Pediococcus was intended, in which case more months with Brett should clear it.',
  gushing:
    'I would keep the rest of this batch cold, as gushing bottles can burst, then check for unfinished fermentation, excess priming or contamination.',
  sediment: 'I would let the beer drop clear for longer and draw it off above the trub, to leave the floaters behind.',
  expected_fault:
    'I would move toward the traditional yeast and ingredients, since some {nouns} is part of this style.',
};
