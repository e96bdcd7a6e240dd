import { toLookupWords } from '../categorization/lookupWords';

const WEIGHT_OR_VOLUME =
  /^[\d.,/ ]+-?(?:g|gr|gramm?s?|gramos|grammes|kg|kilos?|lbs?|pounds?|(?:fl )?oz|ounces?|[mc]?l|lit(?:er|re|ro)s?|gal|gallons?|qt|quarts?)\.?$/i;

// Tools and containers whose weight or volume identifies the model.
const ENGLISH_HEADS = new Set(
  toLookupWords(`
    hammer sledgehammer sledge mallet maul axe hatchet anvil dumbbell kettlebell
    extinguisher bucket pail bin tote tank cooler compressor sprayer heater vac
    mug tumbler thermos flask kettle saucepan stockpot planter`),
);
const GERMAN_HEAD_SUFFIX =
  /(?:hammer|faustel|axt|beil|hantel|feuerloscher|eimer|kubel|kanister|giesskanne|kochtopf)$/;
const SPANISH_AND_FRENCH_HEADS = new Set(
  toLookupWords(`
    martillo mazo maza hacha mancuerna extintor cubeta balde regadera olla
    marteau maillet masse massette hache haltère extincteur seau arrosoir`),
);

/** Checks whether `amount` is the size of one `name`, as in "16 oz hammer". */
export const isProductSize = (amount: string, name: string): boolean => {
  if (!WEIGHT_OR_VOLUME.test(amount)) {
    return false;
  }
  const words = toLookupWords(name);
  const lastWord = words[words.length - 1] ?? '';
  return (
    ENGLISH_HEADS.has(lastWord) ||
    GERMAN_HEAD_SUFFIX.test(lastWord) ||
    SPANISH_AND_FRENCH_HEADS.has(words[0] ?? '')
  );
};
