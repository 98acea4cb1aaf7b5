import type {Style} from '../domain/style';
import standardAmericanBeer from './styles/01-standard-american-beer.json';
import internationalLager from './styles/02-international-lager.json';
import czechLager from './styles/03-czech-lager.json';
import paleMaltyEuropeanLager from './styles/04-pale-malty-european-lager.json';
import paleBitterEuropeanBeer from './styles/05-pale-bitter-european-beer.json';
import amberMaltyEuropeanLager from './styles/06-amber-malty-european-lager.json';
import amberBitterEuropeanBeer from './styles/07-amber-bitter-european-beer.json';
import darkEuropeanLager from './styles/08-dark-european-lager.json';
import strongEuropeanBeer from './styles/09-strong-european-beer.json';
import germanWheatBeer from './styles/10-german-wheat-beer.json';
import britishBitter from './styles/11-british-bitter.json';
import paleCommonwealthBeer from './styles/12-pale-commonwealth-beer.json';
import brownBritishBeer from './styles/13-brown-british-beer.json';
import scottishAle from './styles/14-scottish-ale.json';
import irishBeer from './styles/15-irish-beer.json';
import darkBritishBeer from './styles/16-dark-british-beer.json';
import strongBritishAle from './styles/17-strong-british-ale.json';
import paleAmericanAle from './styles/18-pale-american-ale.json';
import amberAndBrownAmericanBeer from './styles/19-amber-and-brown-american-beer.json';
import americanPorterAndStout from './styles/20-american-porter-and-stout.json';
import ipa from './styles/21-ipa.json';
import strongAmericanAle from './styles/22-strong-american-ale.json';
import europeanSourAle from './styles/23-european-sour-ale.json';
import belgianAle from './styles/24-belgian-ale.json';
import strongBelgianAle from './styles/25-strong-belgian-ale.json';
import monasticAle from './styles/26-monastic-ale.json';
import historicalBeer from './styles/27-historical-beer.json';
import americanWildAle from './styles/28-american-wild-ale.json';
import fruitBeer from './styles/29-fruit-beer.json';
import spicedBeer from './styles/30-spiced-beer.json';
import alternativeFermentablesBeer from './styles/31-alternative-fermentables-beer.json';
import smokedBeer from './styles/32-smoked-beer.json';
import woodBeer from './styles/33-wood-beer.json';
import specialtyBeer from './styles/34-specialty-beer.json';
import localStyles from './styles/x-local-styles.json';

/** In guideline order. `npm run validate:styles` checks the files at build time, so launch does not. */
export const STYLES: readonly Style[] = [
  ...standardAmericanBeer,
  ...internationalLager,
  ...czechLager,
  ...paleMaltyEuropeanLager,
  ...paleBitterEuropeanBeer,
  ...amberMaltyEuropeanLager,
  ...amberBitterEuropeanBeer,
  ...darkEuropeanLager,
  ...strongEuropeanBeer,
  ...germanWheatBeer,
  ...britishBitter,
  ...paleCommonwealthBeer,
  ...brownBritishBeer,
  ...scottishAle,
  ...irishBeer,
  ...darkBritishBeer,
  ...strongBritishAle,
  ...paleAmericanAle,
  ...amberAndBrownAmericanBeer,
  ...americanPorterAndStout,
  ...ipa,
  ...strongAmericanAle,
  ...europeanSourAle,
  ...belgianAle,
  ...strongBelgianAle,
  ...monasticAle,
  ...historicalBeer,
  ...americanWildAle,
  ...fruitBeer,
  ...spicedBeer,
  ...alternativeFermentablesBeer,
  ...smokedBeer,
  ...woodBeer,
  ...specialtyBeer,
  ...localStyles,
];

const STYLES_BY_ID = new Map(STYLES.map(style => [style.id, style]));

export function findStyle(id: string): Style | undefined {
  return STYLES_BY_ID.get(id);
}
