import type * as setA from '../a/faultAdvice';

export const FAULT_ADVICE: typeof setA.FAULT_ADVICE = {
  acetaldehyde:
    'The yeast can take up the acetaldehyde if you start with a strong pitch and give it more time after final gravity.',
  diacetyl:
    'Yeast will reabsorb diacetyl if you hold the beer a few degrees warmer at the end of fermentation, until a heated sample no longer smells of butter.',
  dms: 'DMS leaves with the steam, so keep any boil rolling and open, and chill without delay.',
  lightstruck:
    'A few minutes of sun through clear or green glass can skunk a beer, so shield yours from light at every stage.',
  oxidized:
    'I would trace the oxidation by checking each transfer after fermentation for air, and keep the packaged beer cold.',
  solvent:
    'Heat and stressed yeast produce solvent notes, so check how warm the beer itself gets at peak fermentation.',
  sulfur: 'The sulfur may fade with more conditioning; if it persists, try yeast nutrient or a cleaner strain.',
  vegetal:
    'Wort that sits can pick up vegetal notes, so aim for a faster start to fermentation and review your sanitation.',
  metallic:
    'A batch with low-iron water, and a look at your equipment and caps for corrosion, should locate the metallic note.',
  fusel: 'Fusel alcohols form early and are slow to mellow, so I would start fermentation cooler and with more yeast.',
  grassy: 'You should lose the grassy edge with fresher ingredients and less contact time for any late or dry hops.',
  musty: 'Damp or mold can make a beer musty, so smell your ingredients, water and closures before the next batch.',
  yeasty: 'Less yeast will reach the glass if you give it more cold time to drop out, or use finings.',
  medicinal:
    'Even traces of chlorine form chlorophenols, so remove it and chloramine from all your water, and rinse off any bleach.',
  plastic:
    'Wild yeast and chlorine are the usual sources of a plastic note; I would replace worn soft parts and treat the water.',
  autolysis: 'Spent yeast breaks down and tastes meaty, so shorten any time the finished beer spends warm on it.',
  rotten_egg:
    'Feed the yeast well and wait for the egg smell to clear before packaging; if it shows up later, look for bacteria.',
  cheesy: 'A cheesy note usually comes from hops that are old or were stored open, so I would replace any in doubt.',
  butyric:
    'Butyric acid comes from bacteria, so tighten sanitation before the yeast goes in, and use a pure culture for any souring.',
  onion: 'Another hop variety or crop, or a smaller late addition, should rid you of the onion note.',
  catty: 'You can tame the catty note by blending in milder hops and guarding against early staling.',
  soapy: 'I would look for the soapy note in detergent residue, or in a long stay on the trub.',
  worty:
    'No raw wort flavor should remain once fermentation runs its course, so warm and rouse the yeast if it stalls.',
  mousy:
    'An intended mixed culture may clear the THP in a few more months, away from air; an unintended one needs tracking down.',
  cidery: 'Underfed yeast can make a beer cidery, so reduce any simple sugar and pitch more healthy yeast.',
  acrid: 'The acrid edge may go if you swap part of any very dark grain for a gentler one and rule out scorching.',
  enteric: 'The bacteria behind indole grow between cooling the wort and active fermentation, so keep that time short.',
  husky: 'Gentler handling of any grain, with intact husks and less rinsing, should remove the husky note.',
  cloying: 'The sweetness will cloy less if you reach a lower final gravity.',
  harsh_bitterness:
    'I would take the harshness out by bittering with less of a clean high-alpha hop, and check the water for high alkalinity or sulfate.',
  slick: 'Diacetyl, oats and rye can all feel slick, so test a heated sample for butter and look over your recipe.',
  alcohol_burn:
    'The alcohol should warm without burning if you keep early fermentation cool and let the beer age longer.',
  hop_burn: 'Hop burn comes from hop matter still in suspension, so cold-condition longer before you package.',
  chalky: 'Try softer water, or blend in distilled water, to get rid of the chalky feel.',
  ropy: 'I would treat the ropiness as a sanitation problem unless Pediococcus was intended, in which case more months with Brett should clear it.',
  gushing:
    'Please keep the rest of this batch cold, as gushing bottles can burst, then check for unfinished fermentation, excess priming or contamination.',
  sediment:
    'You can leave the floaters behind by letting the beer settle for longer and drawing it off above the trub.',
  expected_fault: 'Some {nouns} is part of this style, so I would move toward its traditional yeast and ingredients.',
};
